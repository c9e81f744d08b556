import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PersonAvatar } from "@/components/people/person-avatar";
import { useValue } from "@/hooks/useValue";
import type { ProfileSettings } from "@/src/shell/records";
import { account } from "@/src/stores/account";
import { radius, space } from "@/theme";
import { useTints } from "./useTints";

/** The picture of the nearest client's own account, ringed in its profile's colour. */
export function ProfileAvatar({ color }: Pick<ProfileSettings, "color">): ReactElement {
	return (
		<View style={[styles.ring, { borderColor: useTints()[color] }]}>
			<PersonAvatar profile={useValue(account)} />
		</View>
	);
}

const styles = StyleSheet.create({
	ring: { borderWidth: space.xxs, borderRadius: radius.pill },
});

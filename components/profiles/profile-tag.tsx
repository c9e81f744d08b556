import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "@/components/ui/text";
import { useProfiles } from "@/hooks/useProfiles";
import type { LocalProfile } from "@/src/shell/profile";
import { radius, space } from "@/theme";
import { useLabel } from "./useLabel";
import { useTints } from "./useTints";

export const TAG_HEIGHT = 22;

interface ProfileTagProps {
	profileId: string;
	style?: StyleProp<ViewStyle>;
}

/** A profile's label on its colour. A phone with one profile needs none. */
export function ProfileTag({ profileId, style }: ProfileTagProps): ReactElement | null {
	const profiles = useProfiles();
	const profile = profiles.find(({ id }) => id === profileId);
	return profile && profiles.length > 1 ? <Tag profile={profile} style={style} /> : null;
}

function Tag({
	profile,
	style,
}: { profile: LocalProfile } & Pick<ProfileTagProps, "style">): ReactElement {
	const label = useLabel(profile);
	const backgroundColor = useTints()[profile.settings.color];
	return (
		<View
			accessible
			role="note"
			aria-label={`Profile: ${label}`}
			style={[styles.tag, { backgroundColor }, style]}
		>
			<Text variant="caption" color="onInk" numberOfLines={1} maxFontSizeMultiplier={1.3}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	tag: {
		alignSelf: "center",
		justifyContent: "center",
		maxWidth: "80%",
		height: TAG_HEIGHT,
		paddingHorizontal: space.md,
		borderRadius: radius.pill,
	},
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Logo } from "@/components/ui/logo";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useShell } from "@/contexts/shell";
import { useAction } from "@/hooks/useAction";
import { addProfile } from "@/src/shell/profile-actions";
import { space } from "@/theme";

export function Welcome(): ReactElement {
	const shell = useShell();
	const create = useAction(() => addProfile(shell, { serverUrl: `${shell.device.serverUrl}` }));
	return (
		<Screen
			glow="full"
			footer={<Button label="Create account" loading={create.isBusy} onPress={create.run} />}
		>
			<View style={styles.greeting}>
				<Logo size={88} />
				<Text role="heading" variant="display">
					Alcove
				</Text>
				<Text variant="heading" centered>
					A private place to talk
				</Text>
				<Text centered style={styles.note}>
					No phone number, no e-mail. People reach you by a random Secure ID, and everything you say
					is encrypted on this phone before it leaves.
				</Text>
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	greeting: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm },
	note: { maxWidth: 320, marginTop: space.lg },
});

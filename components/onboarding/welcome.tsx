import { useGlobalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { linkParams } from "@/components/profiles/link-params";
import { Button } from "@/components/ui/button";
import { Logo } from "@/components/ui/logo";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useFeedback } from "@/contexts/feedback";
import { useShell } from "@/contexts/shell";
import { useAction } from "@/hooks/useAction";
import { hasCode } from "@/src/errors";
import { addProfile } from "@/src/shell/profile-actions";
import { isAddressOf, type ServerDetails } from "@/src/text/server-address";
import { space } from "@/theme";
import { OwnServer } from "./own-server";

export function Welcome(): ReactElement {
	const shell = useShell();
	const { toast } = useFeedback();
	const { serverUrl } = shell.device;
	// A team's link or an invitation may be what opened the app.
	const given = linkParams.parse(useGlobalSearchParams());
	const isSentElsewhere = Boolean(
		given.joinCode || (given.address && !isAddressOf(serverUrl, given.address)),
	);
	const [chosen, choose] = useState<Partial<ServerDetails> | null>();
	const ownServer = chosen === undefined && isSentElsewhere ? given : chosen;

	const create = useAction(async () => {
		if (!serverUrl) return choose({});
		await addProfile(shell, { serverUrl }).catch((error: unknown) => {
			if (!hasCode(error, "wrong_join_code")) throw error;
			choose({ address: serverUrl });
			toast("This server needs a join code");
		});
	});

	if (ownServer) {
		return <OwnServer key={ownServer.address} given={ownServer} onBack={() => choose(null)} />;
	}
	return (
		<Screen
			glow="full"
			footer={
				<>
					<Button label="Create account" loading={create.isBusy} onPress={create.run} />
					{serverUrl ? (
						<Button
							label="Use your own server"
							variant="plain"
							size="sm"
							disabled={create.isBusy}
							onPress={() => choose({})}
						/>
					) : null}
				</>
			}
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
					No phone number, no email. People reach you by a random Secure ID, and everything you say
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

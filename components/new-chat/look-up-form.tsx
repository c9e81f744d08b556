import type { Profile } from "@alcove/protocol/profiles";
import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { useClient } from "@/contexts/client";
import { useDevice } from "@/contexts/device";
import { useFeedback } from "@/contexts/feedback";
import { useAction } from "@/hooks/useAction";
import { useAttempt } from "@/hooks/useAttempt";
import { lookUp } from "@/src/actions/contacts";
import { invitationIn, invitationPath } from "@/src/text/invitation";
import { space } from "@/theme";
import { FoundProfile } from "./found-profile";

export function LookUpForm(): ReactElement {
	const client = useClient();
	const router = useRouter();
	const { clipboard } = useDevice();
	const { reportFailure } = useFeedback();
	const [typed, setTyped] = useState("");
	const [answer, setAnswer] = useState<{ asked: string; profile?: Profile; problem?: string }>();
	// An answer shows only beside the ID that it was for.
	const current = answer?.asked === typed ? answer : undefined;

	const paste = useAction(async () => setTyped((await clipboard.paste()) || typed));
	const search = useAttempt(
		async () => {
			const invitation = invitationIn(typed);
			if (invitation) router.navigate(invitationPath(invitation));
			else setAnswer({ asked: typed, profile: await lookUp(client, typed) });
			Keyboard.dismiss();
		},
		(failure, retry) => {
			if (failure.isRetryable) reportFailure(failure, retry);
			else setAnswer({ asked: typed, problem: failure.message });
		},
	);

	return (
		<View style={styles.form}>
			<TextField
				label="Secure ID"
				placeholder="XXXXX-XXXXX"
				hint="Ask the other person for theirs. It’s in their Settings."
				error={current?.problem}
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				enterKeyHint="search"
				value={typed}
				onChangeText={setTyped}
				onSubmitEditing={() => search.run()}
				trailing={
					<IconButton
						label="Paste"
						icon="clipboard"
						variant="plain"
						size="md"
						onPress={paste.run}
					/>
				}
			/>
			{current?.profile ? (
				<FoundProfile profile={current.profile} />
			) : (
				<Button label="Look up" loading={search.isBusy} onPress={search.run} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({ form: { gap: space.lg } });

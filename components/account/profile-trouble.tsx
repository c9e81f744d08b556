import { type ComponentProps, type ReactElement, useState } from "react";
import { OtherProfilesButton } from "@/components/profiles/other-profiles-button";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useProfile } from "@/contexts/profile";
import { useShell } from "@/contexts/shell";
import { useAction } from "@/hooks/useAction";
import { refuseInput } from "@/src/errors";
import type { Trouble } from "@/src/shell/profile";
import { AccountEndDialog } from "./account-end-dialog";

type Choice = "keep" | "retry" | "recover" | "delete" | "forget";

const EXPLANATIONS: Record<Trouble, { title: string; message: string; choices: Choice[] }> = {
	data_lost: {
		title: "Your account is here, but its chats aren’t",
		message:
			"Removing Alcove erased the chats, and the phone kept your keys. You can carry on with the same Secure ID, contacts and groups.",
		choices: ["keep", "delete"],
	},
	keys_lost: {
		title: "These chats can’t be opened here",
		message:
			"They were restored without their keys, which never leave the phone that made them. The account still works on that phone.",
		choices: ["forget"],
	},
	storage_failed: {
		title: "Waiting for your chats",
		message:
			"This phone’s storage isn’t answering. Nothing was changed. If this lasts, check the free space and restart the phone.",
		choices: ["retry"],
	},
	store_damaged: {
		title: "Your chats can’t be read",
		message:
			"What Alcove saved on this phone is damaged. You can carry on without the chats, keeping your Secure ID, contacts and groups.",
		choices: ["retry", "recover", "delete"],
	},
	migration_failed: {
		title: "Your chats couldn’t be updated",
		message: "Nothing was changed. Check that the phone has free space, then try again.",
		choices: ["retry", "recover", "delete"],
	},
	store_too_new: {
		title: "Update Alcove",
		message: "A newer version saved these chats. They are untouched, and open once you update.",
		choices: [],
	},
};

/** Says why the profile in front can't be opened, and erases nothing unless asked. */
export function ProfileTrouble({ trouble }: { trouble: Trouble }): ReactElement {
	const { profiles } = useShell();
	const { id } = useProfile();
	const { choices, ...words } = EXPLANATIONS[trouble];
	const [question, ask] = useState<"recover" | "delete" | "forget">();
	const close = (): void => ask(undefined);
	const keep = useAction(() => profiles.recover(id));
	const retry = useAction(async () => {
		await profiles.open();
		if (profiles.find(id)?.trouble === trouble) refuseInput("The chats still can’t be opened.");
	});

	const buttons: Record<Choice, ComponentProps<typeof Button>> = {
		keep: { label: "Keep this account", loading: keep.isBusy, onPress: keep.run },
		retry: { label: "Retry", loading: retry.isBusy, onPress: retry.run },
		recover: {
			label: "Carry on without the chats",
			variant: "secondary",
			onPress: () => ask("recover"),
		},
		delete: { label: "Start again", variant: "dangerSoft", onPress: () => ask("delete") },
		forget: { label: "Start again", variant: "dangerSoft", onPress: () => ask("forget") },
	};

	return (
		<Screen
			footer={
				<>
					{choices.map((choice) => (
						<Button key={choice} {...buttons[choice]} />
					))}
					<OtherProfilesButton />
				</>
			}
		>
			<EmptyState icon="alert-circle" {...words} />
			{question === "recover" ? (
				<Dialog
					title="Erase the saved chats?"
					message="They can’t be brought back afterwards."
					confirm={{ label: "Erase and carry on", danger: true, run: () => profiles.recover(id) }}
					onClose={close}
				/>
			) : (
				question && <AccountEndDialog ending={question} onClose={close} />
			)}
		</Screen>
	);
}

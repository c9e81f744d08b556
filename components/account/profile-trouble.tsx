import { type ReactElement, useState } from "react";
import { OtherProfilesButton } from "@/components/profiles/other-profiles-button";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useProfile } from "@/contexts/profile";
import { useShell } from "@/contexts/shell";
import { useAction } from "@/hooks/useAction";
import { AppError } from "@/src/errors";
import type { Trouble } from "@/src/shell/profile";
import { AccountEndDialog } from "./account-end-dialog";

const EXPLANATIONS: Record<Trouble, { title: string; message: string }> = {
	data_lost: {
		title: "Your account is here, but its chats aren’t",
		message:
			"Removing Alcove erased the chats, and the phone kept your keys. You can carry on with the same Secure ID, contacts and groups.",
	},
	keys_lost: {
		title: "These chats can’t be opened here",
		message:
			"They were restored without their keys, which never leave the phone that made them. The account still works on that phone.",
	},
	store_damaged: {
		title: "Your chats can’t be read",
		message:
			"What Alcove saved on this phone is damaged. You can carry on without the chats, keeping your Secure ID, contacts and groups.",
	},
	migration_failed: {
		title: "Your chats couldn’t be updated",
		message: "Nothing was changed. Check that the phone has free space, then try again.",
	},
	store_too_new: {
		title: "Update Alcove",
		message: "A newer version saved these chats. They are untouched, and open once you update.",
	},
};

/** Says why the profile in front can't be opened, and erases nothing unless asked. */
export function ProfileTrouble({ trouble }: { trouble: Trouble }): ReactElement {
	const { profiles } = useShell();
	const { id } = useProfile();
	const [question, setQuestion] = useState<"recover" | "delete" | "forget">();
	const close = (): void => setQuestion(undefined);
	const recover = useAction(() => profiles.recover(id));
	const retry = useAction(async () => {
		await profiles.open();
		const still = profiles.find(id)?.trouble;
		if (still === "store_damaged" || still === "migration_failed") throw new AppError(still);
	});

	const choices = (
		<>
			{trouble === "data_lost" && (
				<Button label="Keep this account" loading={recover.isBusy} onPress={recover.run} />
			)}
			{(trouble === "store_damaged" || trouble === "migration_failed") && (
				<>
					<Button label="Try again" loading={retry.isBusy} onPress={retry.run} />
					<Button
						label="Carry on without the chats"
						variant="secondary"
						onPress={() => setQuestion("recover")}
					/>
				</>
			)}
			{trouble !== "store_too_new" && (
				<Button
					label="Start again"
					variant="dangerSoft"
					onPress={() => setQuestion(trouble === "keys_lost" ? "forget" : "delete")}
				/>
			)}
			<OtherProfilesButton />
		</>
	);

	return (
		<Screen footer={choices}>
			<EmptyState icon="alert-circle" {...EXPLANATIONS[trouble]} />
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

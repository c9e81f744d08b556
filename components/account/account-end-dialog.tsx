import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { useProfile } from "@/contexts/profile";
import { useShell } from "@/contexts/shell";
import { useProfiles } from "@/hooks/useProfiles";
import { labelOf } from "@/src/shell/profile";
import { deleteProfile, forgetProfile } from "@/src/shell/profile-actions";

const ENDINGS = {
	signOut: {
		title: "Sign out for good?",
		message:
			"An account has no password, so it can’t be recovered. Signing out deletes it, with your Secure ID, contacts and chats.",
		label: "Sign out and delete",
	},
	delete: {
		title: "Delete this account?",
		message:
			"Your Secure ID, profile, contacts and chats are erased, and you leave every group. Messages you sent stay with the people who got them, under “Deleted account”. This can’t be undone.",
		label: "Delete for good",
	},
	forget: {
		title: "Erase from this phone only?",
		message:
			"The chats and keys here are erased for good. The server isn’t told, so your name stays there and in your groups, and nobody can delete it later.",
		label: "Erase for good",
	},
};

export type AccountEnd = keyof typeof ENDINGS;

interface AccountEndDialogProps {
	ending: AccountEnd;
	onClose: () => void;
}

export function AccountEndDialog({ ending: asked, onClose }: AccountEndDialogProps): ReactElement {
	const shell = useShell();
	const profile = useProfile();
	const hasOthers = useProfiles().length > 1;
	const [ending, setEnding] = useState(asked);
	const [hasFailed, setFailed] = useState(false);
	const { title, message, label } = ENDINGS[ending];

	function end(): Promise<void> {
		if (ending === "forget") return forgetProfile(shell, profile.id);
		setFailed(false);
		return deleteProfile(shell, profile.id).catch((error: unknown) => {
			setFailed(true);
			throw error;
		});
	}

	return (
		<Dialog
			title={title}
			message={hasOthers ? `${message} Only “${labelOf(profile)}” is affected.` : message}
			confirm={{ label, danger: true, run: end }}
			onClose={onClose}
		>
			{/* A server that is gone for good must not hold a profile on the phone for ever. */}
			{hasFailed && ending !== "forget" && (
				<Button
					label="Erase from this phone only"
					variant="plain"
					size="sm"
					onPress={() => setEnding("forget")}
				/>
			)}
		</Dialog>
	);
}

import type { ReactElement } from "react";
import { Dialog } from "@/components/ui/dialog";
import { useShell } from "@/contexts/shell";
import { useObserved } from "@/hooks/useObserved";
import { useProfiles } from "@/hooks/useProfiles";
import {
	discardEarlierInstall,
	eraseWithoutPin,
	isReinstall,
	requestErasure,
} from "@/src/shell/forgotten-pin";
import { dateAndTime } from "@/src/text/times";

const LOSS = "You lose every Secure ID, contact and chat on this phone for good.";

export function ForgotPinDialog({ onClose }: { onClose: () => void }): ReactElement {
	const shell = useShell();
	const { eraseAt } = useObserved(shell.lock.settings);

	if (isReinstall(useProfiles())) {
		return (
			<Dialog
				title="Start again?"
				message="Without the PIN, the earlier account can’t be used. Starting again erases its keys, and you lose its Secure ID for good."
				confirm={{ label: "Start again", danger: true, run: () => discardEarlierInstall(shell) }}
				onClose={onClose}
			/>
		);
	}
	if (eraseAt === null) {
		return (
			<Dialog
				title="A PIN can’t be reset"
				message={`The only way in is to delete your account and start again. ${LOSS} Deleting becomes possible after a day, and entering the right PIN cancels it.`}
				confirm={{ label: "Start the day’s wait", run: () => requestErasure(shell) }}
				onClose={onClose}
			/>
		);
	}
	return (
		<Dialog
			title="Delete everything?"
			message={`You can from ${dateAndTime(eraseAt)}. ${LOSS}`}
			confirm={{ label: "Delete and start again", danger: true, run: () => eraseWithoutPin(shell) }}
			onClose={onClose}
		/>
	);
}

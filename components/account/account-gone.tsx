import { type ReactElement, useState } from "react";
import { Dialog } from "@/components/ui/dialog";
import { useProfile } from "@/contexts/profile";
import { useShell } from "@/contexts/shell";
import { useValue } from "@/hooks/useValue";
import { forgetProfile } from "@/src/shell/profile-actions";
import { sessionStatus } from "@/src/stores/connection";

/** Asks before erasing the history of an account that its server no longer has. */
export function AccountGone(): ReactElement | null {
	const shell = useShell();
	const { id } = useProfile();
	const [isPutOff, setPutOff] = useState(false);
	if (useValue(sessionStatus) !== "gone" || isPutOff) return null;
	return (
		<Dialog
			title="This account no longer exists"
			message="Its server has no record of it, so nothing can be sent or received. You can still read the chats on this phone."
			confirm={{
				label: "Erase and start again",
				danger: true,
				run: () => forgetProfile(shell, id),
			}}
			cancelLabel="Keep my chats"
			onClose={() => setPutOff(true)}
		/>
	);
}

import { type ReactElement, useRef } from "react";
import { Unlock } from "@/components/lock/unlock";
import { FeedbackProvider } from "@/components/ui/feedback-provider";
import { useShell } from "@/contexts/shell";
import type { KeptScreens } from "@/hooks/useKeptScreens";
import { useObserved } from "@/hooks/useObserved";
import { Navigator } from "./navigator";
import { ProfileGate } from "./profile-gate";
import { StartupNotice } from "./startup-notice";

/** The lock. While it is shut no route is mounted, so no link or notification can get round it. */
export function Gate(): ReactElement {
	const shell = useShell();
	const startup = useObserved(shell.startup);
	const isLocked = useObserved(shell.lock.isLocked);
	const keptRef = useRef<KeptScreens>(null);

	if (startup !== "ready") return <StartupNotice isTooNew={startup === "too_new"} />;
	// The key keeps a toast or prompt from showing on the other side of the lock.
	return (
		<FeedbackProvider key={`${isLocked}`}>
			{isLocked ? (
				<Unlock />
			) : (
				<ProfileGate>
					<Navigator keptRef={keptRef} />
				</ProfileGate>
			)}
		</FeedbackProvider>
	);
}

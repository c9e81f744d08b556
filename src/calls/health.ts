import type { Unsubscribe } from "../ports/system";
import type { PeerConnection } from "../ports/webrtc";
import type { CallPeer } from "../stores/calls";
import type { SyncContext } from "../sync/context";

/** A connection that drops often comes back by itself, so the first restart waits this share. */
const FIRST_RETRY_SHARE = 1 / 3;

/** Reports a connection's state, and has it restarted for as long as it is down. */
export function watchHealth(
	{ tasks, timing }: SyncContext,
	connection: PeerConnection,
	report: (link: CallPeer["link"]) => void,
	restart: () => void,
): void {
	let isUp = false;
	let cancelRetry: Unsubscribe;
	let cancelVerdict: Unsubscribe;

	function retryAfter(milliseconds: number): void {
		cancelRetry = tasks.after(milliseconds, () => {
			restart();
			retryAfter(timing.callRetry);
		});
	}

	function awaitConnection(firstRetry: number): void {
		retryAfter(firstRetry);
		cancelVerdict = tasks.after(timing.callPatience, () => report("failed"));
	}

	connection.addEventListener("connectionstatechange", () => {
		if (isUp === (connection.connectionState === "connected")) return;
		isUp = !isUp;
		cancelRetry();
		cancelVerdict();
		if (!isUp) awaitConnection(timing.callRetry * FIRST_RETRY_SHARE);
		report(isUp ? "connected" : "reconnecting");
	});
	awaitConnection(timing.callRetry);
}

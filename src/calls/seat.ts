import { hasCode } from "../errors";
import { withTimeout } from "../support/timing";
import type { CallContext } from "./context";
import type { Mesh } from "./mesh";

const RENEW_EVERY_MS = 5000;

/** After a change of network, a socket that is this slow is taken to be on the old one. */
const PROBE_MS = 2000;

/** Keeps the user's seat in a call, and carries the call over to a new network. */
export function keepSeat(context: CallContext, callId: string, mesh: Mesh): void {
	const { link, board, network, tasks } = context;

	async function renew(): Promise<void> {
		mesh.setIceServers(await board.sync(callId));
	}

	async function recover(): Promise<void> {
		await renew();
		mesh.restart();
	}

	function renewSoon(): void {
		tasks.after(RENEW_EVERY_MS, () => {
			// The socket's own backoff could outlast the seat.
			if (link.isUp()) tasks.detach("keeping a seat", renew());
			else link.dial();
			renewSoon();
		});
	}

	function probe(isConnected: boolean): void {
		if (!isConnected) return;
		withTimeout(recover(), PROBE_MS).catch((error) => hasCode(error, "timeout") && link.dial());
	}

	renewSoon();
	// Signals are lost while the socket is down, and a new round makes up for any of them.
	tasks.onStop(link.onUp(() => tasks.detach("recovering a call", recover())));
	tasks.onStop(network.onChange(probe));
}

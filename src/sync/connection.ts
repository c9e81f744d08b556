import { heartbeat } from "@alcove/protocol/mailbox";
import { hasCode } from "../errors";
import type { NetworkMonitor } from "../ports/system";
import { clockSkew, connectionStatus, serverGeneration, sessionStatus } from "../stores/connection";
import { createSignal, type Subscribe } from "../support/signal";
import { retryDelay } from "../support/timing";
import type { SyncContext } from "./context";

const CONNECTING_GRACE_MS = 2000;
const SKEW_TOLERANCE_MS = 2000;

export interface Connection {
	/** Gives the mailbox's last position, as each heartbeat reports it. */
	onHeartbeat: Subscribe<number>;
	/** Tests the link now and redials if it is dead, as when the app comes back to the front. */
	check(): void;
}

/** Keeps the link up, the status true and the clock in step with the server's. */
export function startConnection(context: SyncContext, network: NetworkMonitor): Connection {
	const { store, link, clock, tasks, timing } = context;
	const heard = createSignal<number>();
	let refusals = 0;

	async function beat(): Promise<void> {
		const { position, now, generation } = await link.request(heartbeat, {});
		const skew = now - clock.now();
		if (Math.abs(skew - store.value(clockSkew)) > SKEW_TOLERANCE_MS) {
			await store.transact((tx) => tx.set(clockSkew, skew));
		}
		if (!store.value(serverGeneration)) {
			await store.transact((tx) => tx.set(serverGeneration, generation));
		}
		heard.emit(position);
	}

	function keepBeating(): void {
		tasks.detach("heartbeat", beat());
		tasks.after(timing.heartbeat, keepBeating);
	}

	function redial(): void {
		if (store.value(sessionStatus) === "valid") link.dial();
	}

	function check(): void {
		if (link.isUp()) beat().catch((error: unknown) => hasCode(error, "timeout") && redial());
		else redial();
	}

	link.onUp(() => {
		refusals = 0;
		store.set(connectionStatus, "online");
		tasks.detach("heartbeat", beat());
	});
	link.onDown((refusal) => {
		store.set(connectionStatus, refusal?.code === "version_mismatch" ? refusal.code : "offline");
		if (refusal) tasks.after(retryDelay(timing, ++refusals), check);
	});
	tasks.after(CONNECTING_GRACE_MS, () => {
		if (store.value(connectionStatus) === "connecting") store.set(connectionStatus, "offline");
	});
	// Even "no network" only prompts a redial: a server on the local network may still answer.
	tasks.onStop(network.onChange((isConnected) => (isConnected ? check() : redial())));
	tasks.onStop(link.close);
	tasks.after(timing.heartbeat, keepBeating);
	link.dial();

	return { onHeartbeat: heard.subscribe, check };
}

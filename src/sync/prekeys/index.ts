import { mailboxCursor } from "../../stores/connection";
import { editKeyring } from "../../stores/prekeys";
import type { Connection } from "../connection";
import type { SyncContext } from "../context";
import { afterDraining, currentSigned, oneTimeShortfall } from "./lifetime";
import { alignPrekeys, topUpPrekeys } from "./publish";

// Only the server knows of prekeys that were claimed but not used.
const ASK_EVERY_MS = 60 * 60 * 1000;

/** Keeps this device's prekeys published, replenished and rotated, and erases the old ones. */
export function startPrekeyUpkeep(context: SyncContext, connection: Connection): void {
	const { store, link, clock, tasks, timing } = context;
	let askedAt = clock.monotonic();

	const publish = tasks.chore("publishing prekeys", async () => {
		if (!link.isUp()) return;
		askedAt = clock.monotonic();
		await alignPrekeys(context);
		await topUpPrekeys(context);
	});

	async function review(lastPosition: number): Promise<void> {
		const now = clock.serverNow();
		const isDrained = store.value(mailboxCursor).position === lastPosition;
		const keyring = await store.transact((tx) =>
			editKeyring(context, tx, (keys) => (isDrained ? afterDraining(keys, now) : keys)),
		);
		const isTimeToAsk = clock.monotonic() - askedAt > ASK_EVERY_MS;
		const isLow = oneTimeShortfall(keyring, timing.oneTimePrekeys) > 0;
		if (isTimeToAsk || isLow || !currentSigned(keyring, now)) publish();
	}

	link.onUp(publish);
	connection.onHeartbeat((last) => tasks.detach("reviewing prekeys", review(last)));
}

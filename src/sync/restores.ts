import {
	dropBlock,
	dropContact,
	listContacts,
	putBlock,
	putContact,
	putReach,
} from "@alcove/protocol/contacts";
import { serverGeneration } from "../stores/connection";
import { savedValue } from "../stores/engine/definitions";
import type { Transaction } from "../stores/engine/transaction";
import { people } from "../stores/people";
import { privacy } from "../stores/privacy";
import type { SyncContext } from "./context";

const owesContacts = savedValue("owesContacts", false);

/** A backup from before a block must not let the blocked person back in. */
async function restateContacts({ store, rest }: SyncContext): Promise<void> {
	const { contactIds, blockedIds, contactsOnly } = await rest(listContacts, {});
	if (store.value(privacy).contactsOnly !== contactsOnly) {
		await rest(putReach, { body: { contactsOnly: !contactsOnly } });
	}
	for (const { id, isBlocked, isContact } of store.all(people)) {
		const about = { params: { userId: id } };
		if (isBlocked !== blockedIds.includes(id)) await rest(isBlocked ? putBlock : dropBlock, about);
		if (isContact !== contactIds.includes(id))
			await rest(isContact ? putContact : dropContact, about);
	}
}

/**
 * A server that was restored from a backup refuses a handshake made for its earlier generation.
 * So `recover` runs before this device can send anything that would overtake what was lost.
 */
export function recoverFromRestores(
	context: SyncContext,
	recover: (tx: Transaction) => Promise<void>,
): void {
	const { store, link, tasks } = context;

	const recoverNow = tasks.chore("recovering from a restore", async () => {
		if (!store.value(serverGeneration)) return;
		await store.transact((tx) => {
			tx.set(serverGeneration, null);
			tx.set(owesContacts, true);
			return recover(tx);
		});
		link.dial();
	});

	const restate = tasks.chore("restating contacts", async () => {
		if (!store.value(owesContacts)) return;
		await restateContacts(context);
		await store.transact((tx) => tx.set(owesContacts, false));
	});

	link.onDown((refusal) => refusal?.code === "restored" && recoverNow());
	link.onUp(restate);
}

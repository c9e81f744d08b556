import { claimPrekeys } from "@alcove/protocol/prekeys";
import type { Peer } from "../../crypto/identity";
import { type Session, startSession } from "../../crypto/session";
import { sessionToSendOn } from "../../crypto/session-list";
import type { Transaction } from "../../stores/engine/transaction";
import { groups } from "../../stores/groups";
import { hasLeft, othersIn } from "../../stores/participants";
import { saveSession, sessions } from "../../stores/sessions";
import { timelines } from "../../stores/timeline";
import { mapYielding } from "../../support/yielding";
import type { SyncContext } from "../context";
import { witnessKey } from "../directory";

/** The session that each peer's next message would go through, if there is one. */
export async function sendingSessions(
	context: SyncContext,
	tx: Transaction,
	peers: Peer[],
): Promise<(Session | undefined)[]> {
	const now = context.clock.serverNow();
	const lists = await tx.readMany(
		sessions,
		peers.map(({ id }) => id),
	);
	return peers.map((peer, index) => sessionToSendOn(context, peer, lists[index] ?? [], now));
}

/** Starts a session with each peer who needs one. Returns those whose prekeys failed their check. */
export function prepareSessions(context: SyncContext, peers: Peer[]): Promise<Peer[]> {
	const { store, rest, clock, tasks } = context;
	// In turn, so that a send doesn't claim again what is being prepared in the background.
	return tasks.inTurn("sessions", async () => {
		const ready = await store.transact((tx) => sendingSessions(context, tx, peers));
		const needy = peers.filter((_, index) => !ready[index]);
		if (needy.length === 0) return [];
		const { bundles } = await rest(claimPrekeys, { body: { userIds: needy.map(({ id }) => id) } });
		const tries = await mapYielding(clock, needy, (peer) => {
			const bundle = bundles.find(({ userId }) => userId === peer.id);
			const session = bundle && startSession(context, peer, bundle, clock.serverNow());
			return { peer, session, publicKey: bundle?.identityKey };
		});

		return store.transact(async (tx) => {
			const unverified: Peer[] = [];
			for (const { peer, session, publicKey } of tries) {
				if (session) await saveSession(tx, peer.id, session);
				else if (publicKey === peer.publicKey) unverified.push(peer);
				else if (publicKey) await witnessKey(context, tx, { id: peer.id, publicKey });
			}
			return unverified;
		});
	});
}

/** Does a group's handshakes once its chat is opened, so that they are done by the first send. */
export function startPreparingGroups(context: SyncContext): void {
	const { store, link, tasks } = context;
	const prepared = new Set<string>();
	store.watch(timelines, (id) => {
		if (!store.get(timelines, id)) return void prepared.delete(id);
		if (prepared.has(id) || !link.isUp() || !store.get(groups, id) || hasLeft(store, id)) return;
		prepared.add(id);
		tasks.detach("preparing sessions", prepareSessions(context, othersIn(store, id)));
	});
}

import { directConversationId } from "@alcove/protocol/conversations";
import type { Unsubscribe } from "../ports/system";
import { type IncomingCall, incomingCall, type OpenCall, openCalls } from "../stores/calls";
import { isMuted } from "../stores/chat-marks";
import { chats, ensureDirectChat } from "../stores/chats";
import type { Transaction } from "../stores/engine/transaction";
import { groups } from "../stores/groups";
import { hasLeft, othersIn } from "../stores/participants";
import { people } from "../stores/people";
import type { SyncContext } from "../sync/context";
import { fetchProfiles, rememberProfiles } from "../sync/directory";

function isDirectFromCaller({ identity }: SyncContext, call: IncomingCall): boolean {
	return call.conversationId === directConversationId(identity.id, call.startedBy);
}

/** A stranger's first call opens their chat, as a first message does. */
export function openCallersChat(context: SyncContext, tx: Transaction, call: IncomingCall): void {
	if (isDirectFromCaller(context, call) && tx.get(people, call.startedBy)?.isBlocked === false) {
		ensureDirectChat(tx, call.startedBy, context.clock.serverNow());
	}
}

/** Its calls don't ring. A muted person's still do, since they are meant for the user alone. */
export function isMutedGroup({ store, clock }: SyncContext, id: string): boolean {
	return store.get(groups, id) !== undefined && isMuted(store, id, clock.serverNow());
}

/** Keeps `incomingCall` true. Returns the function to call when `mayRing` may have changed. */
export function startRinging(
	context: SyncContext,
	mayRing: (callId: string) => boolean,
): () => void {
	const { store, clock, tasks } = context;
	let cancelExpiry: Unsubscribe | undefined;

	const ringingCalls = (): OpenCall[] =>
		store.all(openCalls).filter(({ ringsUntil }) => ringsUntil > clock.monotonic());

	/** The server's word isn't enough: the caller must belong in that chat as this device knows it. */
	function isWelcome({ conversationId, startedBy }: OpenCall): boolean {
		const caller = othersIn(store, conversationId).find(({ id }) => id === startedBy);
		if (!caller || caller.isBlocked || hasLeft(store, conversationId)) return false;
		return !isMutedGroup(context, conversationId);
	}

	function reconsider(): void {
		cancelExpiry?.();
		const call = ringingCalls().find((each) => isWelcome(each) && mayRing(each.callId));
		if (!call) {
			store.set(incomingCall, null);
			return;
		}
		const { callId, conversationId, kind, startedBy, ringsUntil } = call;
		store.set(incomingCall, { callId, conversationId, kind, startedBy });
		cancelExpiry = tasks.after(ringsUntil - clock.monotonic(), reconsider);
	}

	const meetCallers = tasks.chore("meeting a caller", async () => {
		for (const call of ringingCalls()) {
			if (store.get(chats, call.conversationId) || !isDirectFromCaller(context, call)) continue;
			const profiles = await fetchProfiles(context, [call.startedBy]);
			await store.transact(async (tx) => {
				await rememberProfiles(context, tx, profiles);
				openCallersChat(context, tx, call);
			});
		}
	});

	store.watch(openCalls, meetCallers);
	for (const table of [openCalls, chats, groups, people]) store.watch(table, reconsider);
	return reconsider;
}

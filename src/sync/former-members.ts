import { chats } from "../stores/chats";
import type { Reader } from "../stores/engine/definitions";
import { hasLeft, othersIn } from "../stores/participants";
import { people } from "../stores/people";
import type { SyncContext } from "./context";
import { fetchProfiles, replaceProfile } from "./directory";

function outOfTouchIds(reader: Reader): string[] {
	const current = reader.all(chats).filter(({ id }) => !hasLeft(reader, id));
	const inTouch = new Set(current.flatMap((chat) => othersIn(reader, chat.id).map(({ id }) => id)));
	return reader
		.all(people)
		.filter(({ id, profile, isContact }) => profile && !isContact && !inTouch.has(id))
		.map(({ id }) => id);
}

/**
 * The server forgets who once shared a group, so it can't tell them of a deleted account.
 * Each run of the app therefore asks once about those whom it knows only from the past.
 */
export function checkOnFormerMembers(context: SyncContext): void {
	const { store, link, tasks } = context;
	let hasAsked = false;
	link.onUp(
		tasks.chore("checking on former members", async () => {
			if (hasAsked || !link.isUp()) return;
			const userIds = outOfTouchIds(store);
			const existing = new Set((await fetchProfiles(context, userIds)).map(({ id }) => id));
			for (const id of userIds) {
				if (!existing.has(id)) await store.transact((tx) => replaceProfile(tx, id, null));
			}
			hasAsked = true;
		}),
	);
}

import { MAX_PROFILES_PER_REQUEST, type Profile, profilesById } from "@alcove/protocol/profiles";
import type { Peer } from "../crypto/identity";
import { forgetAvatar } from "../stores/avatars";
import type { Transaction } from "../stores/engine/transaction";
import { chatsToWarnIn } from "../stores/participants";
import { latestKeyOf, type Person, people, strangerWith } from "../stores/people";
import { distinct, inChunks } from "../support/lists";
import type { SyncContext } from "./context";
import { addNotice } from "./notices";

/** The profiles of those among `userIds` whose accounts still exist. */
export async function fetchProfiles(
	{ rest }: Pick<SyncContext, "rest">,
	userIds: string[],
): Promise<Profile[]> {
	const requests = inChunks(distinct(userIds), MAX_PROFILES_PER_REQUEST).map((ids) =>
		rest(profilesById, { body: { ids } }),
	);
	return (await Promise.all(requests)).flatMap(({ profiles }) => profiles);
}

/** Pins a key on first sight. Any other key after that is announced and starts a hold. */
export async function witnessKey(context: SyncContext, tx: Transaction, peer: Peer): Promise<void> {
	const known = tx.get(people, peer.id);
	if (!known) return tx.put(people, peer.id, strangerWith(peer));
	if (latestKeyOf(known) === peer.publicKey) return;

	tx.patch(people, peer.id, { changedKey: peer.publicKey, isVerified: false });
	for (const conversationId of chatsToWarnIn(tx, peer.id, context.clock.serverNow())) {
		const place = { conversationId, authorId: peer.id };
		await addNotice(context, tx, place, { type: "notice", event: "key_changed" });
	}
}

/** Null marks the account as deleted. */
export function replaceProfile(tx: Transaction, userId: string, profile: Person["profile"]): void {
	const oldAvatarKey = tx.get(people, userId)?.profile?.avatarKey;
	if (oldAvatarKey !== profile?.avatarKey) forgetAvatar(tx, oldAvatarKey);
	tx.patch(people, userId, { profile });
}

export async function rememberProfiles(
	context: SyncContext,
	tx: Transaction,
	profiles: Profile[],
): Promise<void> {
	for (const { id, publicKey, ...shown } of profiles) {
		if (id === context.identity.id) continue;
		await witnessKey(context, tx, { id, publicKey });
		// A Secure ID never changes, so it is pinned like the key.
		const known = tx.get(people, id)?.profile;
		replaceProfile(tx, id, { ...known, ...shown, secureId: known?.secureId ?? shown.secureId });
	}
}

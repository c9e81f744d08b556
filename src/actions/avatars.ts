import { avatarByKey } from "@alcove/protocol/profiles";
import { account } from "../stores/account";
import { avatarFiles, avatarUris } from "../stores/avatars";
import type { Reader } from "../stores/engine/definitions";
import { people } from "../stores/people";
import { fetchGroupAvatar, groupWithAvatar } from "../sync/groups/avatars";
import type { ActionContext } from "./context";

function isInUse(reader: Reader, key: string): boolean {
	const profiles = [reader.value(account), ...reader.all(people).map(({ profile }) => profile)];
	return (
		profiles.some((profile) => profile?.avatarKey === key) ||
		groupWithAvatar(reader, key) !== undefined
	);
}

async function fetchAvatar(context: ActionContext, key: string): Promise<string> {
	const group = groupWithAvatar(context.store, key);
	if (group) return fetchGroupAvatar(context, group);
	return (await context.rest(avatarByKey, { params: { key } })).jpeg;
}

/** Brings a picture into `avatarUris`, from the disk or else from the server. */
export async function loadAvatar(context: ActionContext, key: string): Promise<void> {
	const { store } = context;
	if (store.get(avatarUris, key)) return;
	const kept = await store.transact((tx) => tx.read(avatarFiles, key));
	const jpeg = kept ?? (await fetchAvatar(context, key));
	await store.transact((tx) => {
		// Someone who was only looked up leaves nothing on the disk.
		if (!kept && isInUse(tx, key)) tx.write(avatarFiles, key, jpeg);
		tx.put(avatarUris, key, `data:image/jpeg;base64,${jpeg}`);
	});
}

import { avatarByKey } from "@alcove/protocol/profiles";
import { account } from "../stores/account";
import { avatarFiles, avatarUris } from "../stores/avatars";
import type { Reader } from "../stores/engine/definitions";
import { people } from "../stores/people";
import type { ActionContext } from "./context";

function isInUse(reader: Reader, key: string): boolean {
	const profiles = [reader.value(account), ...reader.all(people).map(({ profile }) => profile)];
	return profiles.some((profile) => profile?.avatarKey === key);
}

/** Brings a picture into `avatarUris`, from the disk or else from the server. */
export async function loadAvatar({ store, rest }: ActionContext, key: string): Promise<void> {
	if (store.get(avatarUris, key)) return;
	const kept = await store.transact((tx) => tx.read(avatarFiles, key));
	const jpeg = kept ?? (await rest(avatarByKey, { params: { key } })).jpeg;
	await store.transact((tx) => {
		// Someone who was only looked up leaves nothing on the disk.
		if (!kept && isInUse(tx, key)) tx.write(avatarFiles, key, jpeg);
		tx.put(avatarUris, key, `data:image/jpeg;base64,${jpeg}`);
	});
}

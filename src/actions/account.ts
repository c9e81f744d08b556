import { patchProfile } from "@alcove/protocol/profiles";
import { displayName as displayNameSchema } from "@alcove/protocol/text";
import { checkInput } from "../errors";
import { account } from "../stores/account";
import { avatarFiles, forgetAvatar } from "../stores/avatars";
import { sessionStatus } from "../stores/connection";
import { alignPrekeys } from "../sync/prekeys/publish";
import type { ActionContext } from "./context";

export interface ProfileChange {
	displayName: string;
	/** A JPEG in base64. Null removes the picture; undefined keeps it. */
	avatar?: string | null;
}

export async function saveProfile(
	context: ActionContext,
	{ displayName, avatar }: ProfileChange,
): Promise<void> {
	const { rest, store } = context;
	const body = { displayName: checkInput(displayNameSchema, displayName), avatar };
	// A name lets others find the account, and they need its signed prekey to write to it.
	if (store.value(account).displayName === null) await alignPrekeys(context);
	const saved = await rest(patchProfile, { body });
	await store.transact((tx) => {
		const before = tx.value(account);
		if (before.avatarKey !== saved.avatarKey) forgetAvatar(tx, before.avatarKey);
		if (saved.avatarKey && avatar) tx.write(avatarFiles, saved.avatarKey, avatar);
		tx.set(account, { ...before, displayName: saved.displayName, avatarKey: saved.avatarKey });
	});
}

/** For after a 401. `sessionStatus` ends as "valid" or "gone". */
export function renewSession({ store }: ActionContext): void {
	if (store.value(sessionStatus) !== "valid") store.set(sessionStatus, "renewing");
}

import { liveTable, shelf } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";

/** JPEGs in base64, by avatar key. */
export const avatarFiles = shelf<string>("avatars");

/** The data URIs of those that a screen has asked for. */
export const avatarUris = liveTable<string>("avatarUris");

export function forgetAvatar(tx: Transaction, key: string | null | undefined): void {
	if (!key) return;
	tx.write(avatarFiles, key, undefined);
	tx.put(avatarUris, key, undefined);
}

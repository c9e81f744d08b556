import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { retireBlob } from "../blobs/retirement";
import type { Services } from "../feature";
import type { Commit } from "../mailbox/commit";
import { Refusal } from "../refusal";
import { findProfiles } from "./queries";

async function isInUse({ database }: Services, key: string): Promise<boolean> {
	return (await findProfiles(database.db, "avatar_key", [key])).length > 0;
}

export async function storeAvatar({ blobs }: Services, jpeg: string): Promise<string> {
	const key = randomUUID();
	const content = Buffer.from(jpeg, "base64");
	await blobs.put(key, Readable.from(content), content.length);
	return key;
}

/** Serves only a profile's current avatar, never another kind of blob. */
export async function readAvatar(services: Services, key: string): Promise<string> {
	const content = (await isInUse(services, key)) && (await services.blobs.get(key));
	if (!content) throw new Refusal("not_found", "That picture no longer exists.");
	return (await buffer(content)).toString("base64");
}

/** Asks first, because a commit that seemed to fail may have gone through. */
export async function discardUnusedAvatar(services: Services, key: string): Promise<void> {
	if (!(await isInUse(services, key))) await services.blobs.delete(key);
}

export async function retireAvatar(
	services: Services,
	commit: Commit,
	userId: string,
): Promise<void> {
	const [profile] = await findProfiles(commit.transaction.db, "id", [userId]);
	await retireBlob(services, commit, profile?.avatarKey);
}

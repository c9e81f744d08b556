import { groupAvatar } from "@alcove/protocol/groups";
import { fromBase64, toBase64 } from "../../crypto/bytes";
import { openFile } from "../../crypto/file";
import { AppError } from "../../errors";
import type { Reader } from "../../stores/engine/definitions";
import { avatarKeyOf, type Group, groups } from "../../stores/groups";
import type { SyncContext } from "../context";

export function groupWithAvatar(reader: Reader, key: string): Group | undefined {
	const [groupId = ""] = key.split("/");
	const group = reader.get(groups, groupId);
	return group && avatarKeyOf(group) === key ? group : undefined;
}

/** The JPEG in base64. Rejects if the server holds any picture but the one that the roster names. */
export async function fetchGroupAvatar(
	{ rest, sodium }: SyncContext,
	{ id, avatar }: Group,
): Promise<string> {
	const { sealed } = await rest(groupAvatar, { params: { groupId: id } });
	const jpeg = avatar && openFile(sodium, avatar, fromBase64(sodium, sealed));
	if (!jpeg) throw new AppError("bad_response");
	return toBase64(sodium, jpeg);
}

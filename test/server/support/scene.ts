import { randomUUID } from "node:crypto";
import { openUpload, putChunk } from "@alcove/protocol/attachments";
import { callAccept, callInvite } from "@alcove/protocol/calls";
import { putContact } from "@alcove/protocol/contacts";
import { postRoster, type RosterMessage } from "@alcove/protocol/groups";
import { noise, openChat, type Person, sealed, signUp } from "./people";
import { callRaw } from "./wire";

export const FILE = Buffer.alloc(40, "sealed file ");

export function toGroup(from: Person, to: Person[], conversationId: string, epoch: number) {
	const envelopes = to.map(({ id }) => ({ recipientId: id, envelope: noise(120) }));
	return { ...sealed(from, from), conversationId, epoch, envelopes };
}

export function rosterOf(
	admin: Person,
	others: Person[],
	groupId: string,
	epoch: number,
): RosterMessage {
	const members = others.map(({ id }) => ({ id, role: "member" as const }));
	return {
		...toGroup(admin, others, groupId, epoch),
		kind: "system",
		roster: { seats: [{ id: admin.id, role: "admin" }, ...members] },
	};
}

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** A group with a picture, from which someone was removed. Since then it has had a file, and is in a call. */
export async function setScene(url: string) {
	const [admin, nonAdmin, removed, nonMember, stranger] = await Promise.all([
		signUp(url, "Ava"),
		signUp(url, "Ben"),
		signUp(url, "Cy"),
		signUp(url, "Dee"),
		signUp(url, "Eve"),
	]);
	const [groupId, fileId, callId] = [randomUUID(), randomUUID(), randomUUID()];
	await nonMember.call(putContact, { params: { userId: admin.id } });
	await openChat(admin, nonMember);

	await admin.call(postRoster, { body: rosterOf(admin, [nonAdmin, removed], groupId, 0) });
	const removal = rosterOf(admin, [nonAdmin], groupId, 1);
	await admin.call(postRoster, {
		body: { ...removal, roster: { ...removal.roster, avatar: noise(60) } },
	});

	await admin.call(openUpload, { body: { id: fileId, sizeBytes: FILE.length } });
	await callRaw(url, admin.token, putChunk, { params: { id: fileId, index: 0 }, body: FILE });
	const message = { ...toGroup(admin, [nonAdmin], groupId, 2), attachmentId: fileId };
	await admin.send(message);

	await admin.emit(callInvite, {
		callId,
		conversationId: groupId,
		kind: "voice",
		wantsCamera: false,
	});
	await nonAdmin.emit(callAccept, { callId, wantsCamera: false });
	return {
		admin,
		nonAdmin,
		removed,
		nonMember,
		stranger,
		groupId,
		fileId,
		callId,
		messageId: message.id,
	};
}

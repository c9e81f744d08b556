import { eraseAccount } from "@alcove/protocol/accounts";
import {
	dropBlock,
	dropContact,
	listContacts,
	putBlock,
	putContact,
	putReach,
} from "@alcove/protocol/contacts";
import { receiptRead, typingReport } from "@alcove/protocol/messages";
import { profileBySecureId } from "@alcove/protocol/profiles";
import { openChat, type Person, sealed, serverForThisFile } from "./support/people";

const world = serverForThisFile();

const about = ({ id }: Person) => ({ params: { userId: id } });

async function answersAfter(withdraw: (ben: Person, ava: Person) => Promise<unknown>) {
	const { ava, ben, conversationId } = await world.chat();
	const earlier = sealed(ava, ben);
	const { stamp } = await ava.send(earlier);
	await withdraw(ben, ava);

	expect(await ava.send(earlier)).toEqual({ stamp });
	const attempts = [
		ava.send(sealed(ava, ben)),
		ava.send(sealed(ava, ben, { envelopes: [] })),
		ava.send(sealed(ava, ben, { retracts: earlier.id })),
		ava.emit(typingReport, { conversationId, isTyping: true }),
		ava.emit(receiptRead, { conversationId, upTo: stamp, authorIds: [ben.id] }),
		ava.call(putContact, about(ben)),
	];
	return Promise.all(
		attempts.map((attempt) => attempt.then(JSON.stringify, (error) => error.text)),
	);
}

test("a blocker, someone who takes only contacts and a deleted account give the same answers, byte for byte", async () => {
	const blocked = await answersAfter((ben, ava) => ben.call(putBlock, about(ava)));
	const closed = await answersAfter((ben) => ben.call(putReach, { body: { contactsOnly: true } }));
	const deleted = await answersAfter((ben) => ben.call(eraseAccount, {}));

	const refusal = '{"error":{"code":"cannot_deliver","message":"Cannot deliver"}}';
	expect(blocked).toEqual([refusal, refusal, refusal, "{}", "{}", "{}"]);
	expect(closed).toEqual(blocked);
	expect(deleted).toEqual(blocked);
});

test("nothing from a blocked person is stored or reaches the blocker", async () => {
	const { ava, ben, conversationId } = await world.chat();
	const { stamp } = await ben.send(sealed(ben, ava));
	await ben.call(putBlock, about(ava));

	const message = sealed(ava, ben);
	await expect(ava.send(message)).rejects.toThrow("Cannot deliver");
	await ava.emit(typingReport, { conversationId, isTyping: true });
	await ava.confirmAll();
	await ava.emit(receiptRead, { conversationId, upTo: stamp, authorIds: [ben.id] });

	expect(await ben.mailbox()).toEqual([]);
	expect(await ben.heard("typing")).toEqual([]);
	expect(await world.server.dumpText()).not.toContain(message.id);
});

test("look-ups and opening a chat ignore blocks", async () => {
	const { ava, ben, conversationId } = await world.chat();
	await ben.call(putBlock, about(ava));

	expect(await ava.call(profileBySecureId, { params: { id: ben.secureId } })).toMatchObject({
		id: ben.id,
	});
	expect(await openChat(ava, ben)).toBe(conversationId);
});

test("a block outlives the contact, and only its owner lifts it", async () => {
	const { ava, ben } = await world.chat();
	await ben.call(putBlock, about(ava));
	await ben.call(putContact, about(ava));
	expect(await ben.call(listContacts, {})).toMatchObject({
		contactIds: [ava.id],
		blockedIds: [ava.id],
	});
	await ben.call(dropContact, about(ava));
	expect(await ben.call(listContacts, {})).toMatchObject({ contactIds: [], blockedIds: [ava.id] });
	expect(await ava.call(listContacts, {})).toMatchObject({ contactIds: [], blockedIds: [] });
	await ava.call(dropBlock, about(ben));
	const message = sealed(ava, ben);
	await expect(ava.send(message)).rejects.toThrow("Cannot deliver");

	await ben.call(dropBlock, about(ava));
	await ava.send(message);
	expect(await ben.mailbox()).toHaveLength(1);
	expect(await world.server.query("select from contacts where owner_id = $1", [ben.id])).toEqual(
		[],
	);
});

import { randomUUID } from "node:crypto";
import { heartbeat } from "@alcove/protocol/mailbox";
import { MAX_CIPHERTEXT_BYTES, MAX_ENVELOPE_BYTES, typingReport } from "@alcove/protocol/messages";
import { noise, openChat, sealed, serverForThisFile } from "./support/people";

const world = serverForThisFile();

test("a message reaches its recipient alone, the same live as fetched", async () => {
	const { ava, ben } = await world.chat();
	const bystander = await world.person();
	const message = sealed(ava, ben);
	const { stamp } = await ava.send(message);

	const mailbox = await ben.mailbox();
	const { id, envelopes, ...content } = message;
	expect(mailbox).toEqual([
		{
			...content,
			position: 1,
			tag: expect.any(Number),
			type: "message",
			messageId: id,
			senderId: ava.id,
			senderKey: ava.publicKey,
			stamp,
			envelope: envelopes[0]?.envelope,
		},
	]);
	expect(await ben.heard("message:new")).toEqual([mailbox]);
	expect(await ava.heard("message:new")).toEqual([]);
	expect(await bystander.heard("message:new")).toEqual([]);
});

test("a heartbeat gives the last position, on the clock that stamps messages", async () => {
	const { ava, ben } = await world.chat();
	const before = await ben.emit(heartbeat, {});
	const { stamp } = await ava.send(sealed(ava, ben));
	const after = await ben.emit(heartbeat, {});

	expect([before.position, after.position]).toEqual([0, 1]);
	expect(stamp).toBeGreaterThanOrEqual(before.now * 1000);
	expect(stamp).toBeLessThan((after.now + 1) * 1000);
});

test("a retry gets the first ack, even when it races the original", async () => {
	const { ava, ben } = await world.chat();
	const message = sealed(ava, ben);
	const [first, ...retries] = await Promise.all([1, 2, 3].map(() => ava.send(message)));

	expect([...retries, await ava.send(message)]).toEqual([first, first, first]);
	expect(await ben.mailbox()).toHaveLength(1);
	expect(await ben.heard("message:new")).toHaveLength(1);
});

test("another sender's message id is a conflict", async () => {
	const { ava, ben } = await world.chat();
	const message = sealed(ava, ben);
	await ava.send(message);

	await expect(ben.send(sealed(ben, ava, { id: message.id }))).rejects.toMatchObject({
		code: "conflict",
	});
	expect(await ava.mailbox()).toEqual([]);
});

test("only members send or type", async () => {
	const { ben, conversationId } = await world.chat();
	const cy = await world.person();
	const refusal = { code: "not_a_member" };

	await expect(cy.send(sealed(cy, ben, { conversationId }))).rejects.toMatchObject(refusal);
	await expect(cy.send(sealed(cy, ben))).rejects.toMatchObject(refusal);
	await expect(cy.emit(typingReport, { conversationId, isTyping: true })).rejects.toMatchObject(
		refusal,
	);
	expect(await ben.mailbox()).toEqual([]);
	expect(await ben.heard("typing")).toEqual([]);
});

test("envelopes must match the other members exactly", async () => {
	const { ava, ben } = await world.chat();
	const cy = await world.person();

	for (const recipients of [[], [cy], [ava], [ben, ben], [ben, cy]]) {
		const envelopes = recipients.map(({ id }) => ({ recipientId: id, envelope: noise(60) }));
		await expect(ava.send(sealed(ava, ben, { envelopes }))).rejects.toThrow("envelopes");
	}
	expect([await ben.mailbox(), await cy.mailbox()]).toEqual([[], []]);
});

test("each of several recipients gets only their own envelope, at the largest sizes", async () => {
	const { ava, ben } = await world.chat();
	const cy = await world.person();
	const conversationId = randomUUID();
	await world.server.query("insert into conversations (id, type) values ($1, 'group')", [
		conversationId,
	]);
	await world.server.query("insert into memberships select $1, unnest($2::uuid[])", [
		conversationId,
		[ava.id, ben.id, cy.id],
	]);
	const envelopes = [ben, cy].map(({ id }) => ({
		recipientId: id,
		envelope: noise(MAX_ENVELOPE_BYTES),
	}));
	const ciphertext = noise(MAX_CIPHERTEXT_BYTES);
	await ava.send(sealed(ava, ben, { conversationId, envelopes, ciphertext }));

	for (const [index, member] of [ben, cy].entries()) {
		const mailbox = await member.mailbox();
		expect(mailbox).toMatchObject([{ ciphertext, envelope: envelopes[index]?.envelope }]);
		expect(await member.heard("message:new")).toEqual([mailbox]);
	}
});

test("typing reaches the other member in order, and isn't stored", async () => {
	const { ava, ben, conversationId } = await world.chat();
	const states = [true, false, true, false].map((isTyping) => ({ conversationId, isTyping }));
	await Promise.all(states.map((state) => ava.emit(typingReport, state)));

	expect(await ben.heard("typing")).toEqual(states.map((state) => ({ ...state, userId: ava.id })));
	expect(await ava.heard("typing")).toEqual([]);
	expect(await ben.mailbox()).toEqual([]);
});

test("stamps keep rising after the clock is set back", async () => {
	const { ava, ben } = await world.chat();
	const ahead = (Date.now() + 3_600_000) * 1000;
	await world.server.query("update mailboxes set last_stamp = $1 where user_id = $2", [
		ahead,
		ben.id,
	]);

	const first = await ava.send(sealed(ava, ben));
	const second = await ben.send(sealed(ben, ava));
	expect(first.stamp).toBeGreaterThan(ahead);
	expect(second.stamp).toBeGreaterThan(first.stamp);
});

test("nobody opens a chat with themselves", async () => {
	const cy = await world.person();
	await expect(openChat(cy, cy)).rejects.toThrow("your own account");
});

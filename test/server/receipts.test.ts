import { postRoster } from "@alcove/protocol/groups";
import { type Cursor, MAILBOX_START, receiptDelivered } from "@alcove/protocol/mailbox";
import { receiptRead } from "@alcove/protocol/messages";
import { openChat, sealed, serverForThisFile } from "./support/people";
import { rosterOf, toGroup } from "./support/scene";

const world = serverForThisFile();

test("one cursor gives each sender one receipt, for their last message", async () => {
	const { ava, ben, conversationId } = await world.chat();
	const cy = await world.person();
	await openChat(cy, ben);
	await ava.send(sealed(ava, ben));
	const fromCy = await cy.send(sealed(cy, ben));
	const fromAva = await ava.send(sealed(ava, ben));
	await ben.confirmAll();

	const receipt = { type: "receipt", status: "delivered", userIds: [ben.id] };
	const mailbox = await ava.mailbox();
	expect(mailbox).toMatchObject([{ ...receipt, conversationId, upTo: fromAva.stamp }]);
	expect(await ava.heard("message:receipt")).toEqual([mailbox]);
	expect(await cy.mailbox()).toMatchObject([{ ...receipt, upTo: fromCy.stamp }]);
});

test("a cursor counts once, and a receipt gets no receipt", async () => {
	const { ava, ben } = await world.chat();
	const first = await ava.send(sealed(ava, ben));
	const second = await ava.send(sealed(ava, ben));
	const cursors: Cursor[] = await ben.mailbox();
	for (const cursor of [...cursors, ...cursors]) {
		await Promise.all([ben.emit(receiptDelivered, cursor), ben.emit(receiptDelivered, cursor)]);
	}
	await ben.confirmAll();
	await ava.confirmAll();

	expect(await ava.mailbox()).toMatchObject([{ upTo: first.stamp }, { upTo: second.stamp }]);
	expect(await ben.mailbox()).toHaveLength(2);
});

test("in a group, each member is reported only as far as they have got", async () => {
	const [ava, ben, cy] = await Promise.all([world.person(), world.person(), world.person()]);
	const groupId = crypto.randomUUID();
	await ava.call(postRoster, { body: rosterOf(ava, [ben, cy], groupId, 0) });
	const first = await ava.send(toGroup(ava, [ben, cy], groupId, 1));
	const bensCursor = (await ben.mailbox()).at(-1) ?? MAILBOX_START;
	const second = await ava.send(toGroup(ava, [ben, cy], groupId, 1));
	await Promise.all([ben.emit(receiptDelivered, bensCursor), cy.confirmAll()]);

	const reached = (await ava.mailbox()).flatMap((entry) =>
		entry.type === "receipt" ? entry.userIds.map((id) => [id, entry.upTo]) : [],
	);
	expect(Object.fromEntries(reached)).toEqual({ [ben.id]: first.stamp, [cy.id]: second.stamp });
});

test("a cursor that isn't in the mailbox is ignored", async () => {
	const { ava, ben } = await world.chat();
	await ava.send(sealed(ava, ben));
	for (const { position, tag } of await ben.mailbox()) {
		await ben.emit(receiptDelivered, { position, tag: tag + 1 });
		await ben.emit(receiptDelivered, { position: position + 1, tag });
	}
	expect(await ava.mailbox()).toEqual([]);

	await ben.confirmAll();
	expect(await ava.mailbox()).toHaveLength(1);
});

test("a read receipt goes once to each named author who is a member", async () => {
	const { ava, ben, conversationId } = await world.chat();
	const cy = await world.person();
	const { stamp: upTo } = await ava.send(sealed(ava, ben));
	const report = { conversationId, upTo, authorIds: [ava.id, ava.id, ben.id, cy.id] };
	await ben.emit(receiptRead, report);

	await expect(cy.emit(receiptRead, report)).rejects.toMatchObject({ code: "not_a_member" });
	expect(await ava.mailbox()).toMatchObject([
		{ status: "read", userIds: [ben.id], conversationId, upTo },
	]);
	expect(await ben.mailbox()).toHaveLength(1);
	expect(await cy.mailbox()).toEqual([]);
});

test("a read receipt can't cover messages that come after it", async () => {
	const { ava, ben, conversationId } = await world.chat();
	const [read, delivered, waiting] = [sealed(ava, ben), sealed(ava, ben), sealed(ava, ben)];
	await ava.send(read);
	await ben.emit(receiptRead, {
		conversationId,
		upTo: Number.MAX_SAFE_INTEGER,
		authorIds: [ava.id],
	});
	await ava.send(delivered);
	await ben.confirmAll();
	await ava.send(waiting);

	const rows = await world.server.query(
		"select * from message_receipts where user_id = $1 order by delivered_at",
		[ben.id],
	);
	expect(rows).toMatchObject([
		{ message_id: read.id, delivered_at: expect.any(Date), read_at: expect.any(Date) },
		{ message_id: delivered.id, delivered_at: expect.any(Date), read_at: null },
		{ message_id: waiting.id, delivered_at: null, read_at: null },
	]);
});

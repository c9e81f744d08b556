import { randomUUID } from "node:crypto";
import { eraseAccount } from "@alcove/protocol/accounts";
import { getAttachment } from "@alcove/protocol/attachments";
import { postRoster } from "@alcove/protocol/groups";
import { formatCursor, mailSince } from "@alcove/protocol/mailbox";
import { type Person, sealed, serverForThisFile } from "./support/people";
import { rosterOf, setScene, toGroup } from "./support/scene";

const world = serverForThisFile({ expiryDays: 90 });

const DAYS = 24;

async function hasContent({ id }: { id: string }): Promise<boolean | "no row"> {
	const [row] = await world.server.query("select ciphertext from messages where id = $1", [id]);
	return row ? row.ciphertext !== null : "no row";
}

function entriesOf({ id }: Person) {
	return world.server.query("select position from mailbox_entries where user_id = $1", [id]);
}

test("a message waits for as long as it takes, and is erased a day after it was confirmed", async () => {
	const { ava, ben } = await world.chat();
	const [first, second] = [sealed(ava, ben), sealed(ava, ben)];
	const acknowledgement = await ava.send(first);
	await world.server.sweepAfter(60 * DAYS);
	const cursor = await ben.confirmAll();
	await ava.confirmAll();
	await ava.send(second);
	await world.server.sweepAfter(23);
	expect(await hasContent(first)).toBe(true);

	await ben.confirmAll();
	await world.server.sweepAfter(3);
	expect([await hasContent(first), await hasContent(second)]).toEqual([false, true]);
	expect(await entriesOf(ava)).toEqual([{ position: "2" }]);
	const page = await ben.call(mailSince, { query: { since: formatCursor(cursor) } });
	expect(page).toMatchObject({ entries: [], rewoundTo: { position: 2 } });

	expect(await ava.send(first)).toEqual(acknowledgement);
	await world.server.sweepAfter(8 * DAYS);
	expect([await hasContent(first), await hasContent(second)]).toEqual(["no row", false]);
	expect(await entriesOf(ben)).toEqual([]);
});

test("a group's message stays for its last recipient, or until that account is deleted", async () => {
	const [ava, ben, cy] = await Promise.all([world.person(), world.person(), world.person()]);
	const groupId = randomUUID();
	await ava.call(postRoster, { body: rosterOf(ava, [ben, cy], groupId, 0) });
	const message = toGroup(ava, [ben, cy], groupId, 1);
	await ava.send(message);
	await ben.confirmAll();
	await world.server.sweepAfter(5 * DAYS);
	expect(await entriesOf(ben)).toEqual([]);
	expect((await cy.mailbox()).at(-1)).toMatchObject({ ciphertext: message.ciphertext });

	await cy.call(eraseAccount, {});
	await world.server.sweepAfter(25);
	expect(await hasContent(message)).toBe(false);
});

test("past the operator's expiry, a gap stands in a message's place and its file is gone", async () => {
	const { admin, nonAdmin, groupId, messageId, fileId } = await setScene(world.server.url);
	await world.server.sweepAfter(89 * DAYS);
	await nonAdmin.call(getAttachment, { params: { id: fileId } });
	await world.server.sweepAfter(2 * DAYS);

	expect(await hasContent({ id: messageId })).toBe(false);
	expect((await nonAdmin.mailbox()).at(-1)).toMatchObject({
		type: "gap",
		conversationId: groupId,
		senderId: admin.id,
	});
	await expect(nonAdmin.call(getAttachment, { params: { id: fileId } })).rejects.toMatchObject({
		code: "not_found",
	});
});

test("sweeps that start together don't get in each other's way", async () => {
	const { ava, ben } = await world.chat();
	const message = sealed(ava, ben);
	await ava.send(message);
	await ben.confirmAll();
	await world.server.query("update confirmations set created_at = created_at - interval '2 days'");
	await Promise.all([world.server.sweep(), world.server.sweep(), world.server.sweep()]);
	expect(await hasContent(message)).toBe(false);
	expect(world.server.logText()).not.toContain("failed");
});

import { type Cursor, formatCursor, MAILBOX_START, mailSince } from "@alcove/protocol/mailbox";
import { MAX_CIPHERTEXT_BYTES } from "@alcove/protocol/messages";
import { noise, type Person, sealed, serverForThisFile } from "./support/people";

const world = serverForThisFile();

const pageAfter = (person: Person, cursor: Cursor) =>
	person.call(mailSince, { query: { since: formatCursor(cursor) } });

test("an empty mailbox has an empty page", async () => {
	const cy = await world.person();
	expect(await cy.call(mailSince, { query: {} })).toEqual({ entries: [], hasMore: false });
});

test.each([
	["many small messages", 700, 16],
	["a few large messages", 20, MAX_CIPHERTEXT_BYTES],
])("%s come in bounded pages, complete and in order", async (_, count, bytes) => {
	const { ava, ben } = await world.chat();
	const sent = Array.from({ length: count }, () => sealed(ava, ben, { ciphertext: noise(bytes) }));
	await Promise.all(sent.map(ava.send));

	const first = await pageAfter(ben, MAILBOX_START);
	expect(first.hasMore).toBe(true);
	expect(JSON.stringify(first).length).toBeLessThan(512 * 1024);
	expect(await ben.mailbox()).toMatchObject(
		sent.map(({ ciphertext }, index) => ({ position: index + 1, ciphertext })),
	);
});

test("a cursor from before a restore is rewound to the acknowledged one", async () => {
	const { ava, ben } = await world.chat();
	await ava.send(sealed(ava, ben));
	const acknowledged = await ben.confirmAll();
	await ava.send(sealed(ava, ben));
	const entries = (await ben.mailbox()).slice(1);

	for (const position of [1, 2, 9]) {
		const page = await pageAfter(ben, { position, tag: 0 });
		expect(page).toEqual({ entries, hasMore: false, rewoundTo: acknowledged });
	}
	expect(await pageAfter(ben, acknowledged)).toEqual({ entries, hasMore: false });
});

test("after a sweep, the acknowledged cursor holds and the start moves up to it", async () => {
	const { ava, ben } = await world.chat();
	await ava.send(sealed(ava, ben));
	const acknowledged = await ben.confirmAll();
	await world.server.query("delete from mailbox_entries where user_id = $1", [ben.id]);
	await ava.send(sealed(ava, ben));

	const page = { entries: [expect.objectContaining({ position: 2 })], hasMore: false };
	expect(await pageAfter(ben, acknowledged)).toEqual(page);
	expect(await pageAfter(ben, MAILBOX_START)).toEqual({ ...page, rewoundTo: acknowledged });
});

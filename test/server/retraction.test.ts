import { openChat, sealed, serverForThisFile } from "./support/people";

const world = serverForThisFile();

test("leaves no content on the server, even when it follows its target at once", async () => {
	const { ava, ben } = await world.chat();
	const target = sealed(ava, ben);
	const retraction = sealed(ava, ben, { retracts: target.id });
	const [ack] = await Promise.all([ava.send(target), ava.send(retraction)]);

	expect(await ava.send(target)).toEqual(ack);
	expect(await ben.mailbox()).toEqual([
		{ position: 1, tag: expect.any(Number), type: "erased" },
		expect.objectContaining({ position: 2, messageId: retraction.id }),
	]);
	const dump = await world.server.dumpText();
	expect(dump).toContain(retraction.ciphertext);
	expect(dump).not.toContain(target.ciphertext);
	expect(dump).not.toContain(target.envelopes[0]?.envelope);
});

test("is for the author alone, in the message's own conversation", async () => {
	const { ava, ben } = await world.chat();
	const cy = await world.person();
	await openChat(ava, cy);
	const target = sealed(ava, ben);
	await expect(ava.send({ ...target, retracts: target.id })).rejects.toThrow("itself");
	await ava.send(target);

	await expect(ben.send(sealed(ben, ava, { retracts: target.id }))).rejects.toThrow("your own");
	await expect(ava.send(sealed(ava, cy, { retracts: target.id }))).rejects.toThrow("conversation");
	expect(await ben.mailbox()).toMatchObject([{ ciphertext: target.ciphertext }]);
	expect([await ava.mailbox(), await cy.mailbox()]).toEqual([[], []]);
});

test("works for an hour", async () => {
	const { ava, ben } = await world.chat();
	async function retractAfter(minutes: number) {
		const target = sealed(ava, ben);
		await ava.send(target);
		await world.server.query("update messages set stamp = stamp - $1 where id = $2", [
			minutes * 60e6,
			target.id,
		]);
		await ava.send(sealed(ava, ben, { retracts: target.id }));
	}

	await expect(retractAfter(61)).rejects.toMatchObject({ code: "too_late" });
	await retractAfter(58);
	expect((await ben.mailbox()).map((entry) => entry.type)).toEqual([
		"message",
		"erased",
		"message",
	]);
});

test("a target that hadn't arrived is never delivered", async () => {
	const { ava, ben } = await world.chat();
	const stalled = sealed(ava, ben);
	const retractions = [1, 2].map(() => sealed(ava, ben, { retracts: stalled.id }));
	await Promise.all(retractions.map(ava.send));

	await expect(ava.send(stalled)).rejects.toMatchObject({ code: "conflict" });
	expect(await ben.mailbox()).toMatchObject(retractions.map(({ id }) => ({ messageId: id })));
});

import { asCaller, changeNetwork, expectArriving } from "@/test/browser/support/calls";
import { test as base, expect } from "@/test/browser/support/fixtures";
import { startChat, tap } from "@/test/browser/support/steps";
import { startCoturn } from "@/test/harness/daemons/coturn";
import { startTestServer } from "@/test/harness/server";

const test = base.extend({
	server: [
		// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
		async ({}, use) => {
			const coturn = await startCoturn();
			const server = await startTestServer({ turn: coturn });
			await use(server);
			await Promise.all([server.stop(), coturn.discard()]);
		},
		{ scope: "worker" },
	],
});

test("a call goes only through coturn for someone who always relays, and for a stranger's callee", async ({
	newPerson,
}) => {
	const both = await Promise.all([asCaller(newPerson("Ava")), asCaller(newPerson("Ben"))]);
	const [ava, ben] = both;
	await ava.page.getByRole("tab", { name: "Settings" }).click();
	await ava.page.getByRole("switch", { name: "Always relay calls" }).click();
	await ava.page.getByRole("tab", { name: "Chats" }).click();
	await startChat(ava, ben);

	await tap(ava, "Video call");
	await expect(ben.page.getByText("Incoming video call")).toBeVisible();
	await expect(ben.page.getByText("This server has no relay")).toHaveCount(0);
	await tap(ben, "Accept");
	for (const person of both) await expectArriving(person, "framesDecoded");

	await changeNetwork(ava);

	for (const person of both) {
		await expectArriving(person, "audioEnergy");
		await expect.poll(person.traffic).toMatchObject([{ candidateTypes: ["relay", "relay"] }]);
		expect(new Set(await person.candidatesHeard())).toEqual(new Set(["relay"]));
	}
});

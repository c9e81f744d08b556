import { typists } from "@/src/stores/chats";
import { bubble } from "./support/conversation";
import { expect } from "./support/fixtures";
import { test } from "./support/members";
import { enterPin, send, startChat } from "./support/steps";

const SWITCHES = {
	"Read receipts": true,
	"Typing indicators": true,
	"Only contacts can reach me": false,
};

test("the privacy switches hide reading and typing, and turn strangers away", async ({
	newPerson,
	newMember,
}) => {
	const [ava, ben, cy] = await Promise.all([newPerson("Ava"), newMember("Ben"), newMember("Cy")]);
	const { page } = ava;
	await page.getByRole("tab", { name: "Settings" }).click();
	for (const [name, checked] of Object.entries(SWITCHES)) {
		await page.getByRole("switch", { name, checked }).click();
		await expect(page.getByRole("switch", { name, checked: !checked })).toBeVisible();
	}
	await ava.restart();
	await enterPin(ava);

	const withCy = await cy.add(ava);
	await cy.say(withCy, "from a stranger");
	await expect.poll(() => cy.ticks(withCy)).toEqual(["refused"]);

	const typingSeen: string[] = [];
	ben.client.store.watch(typists, (id) => typingSeen.push(id));
	await startChat(ava, ben);
	const chat = await ben.add(ava);
	await ben.say(chat, "from a contact");
	await expect(bubble(ava, "from a contact")).toBeVisible();
	await send(ava, "an answer");
	await expect.poll(() => ben.texts(chat)).toEqual(["from a contact", "an answer"]);
	await expect.poll(() => ben.ticks(chat)).toEqual(["delivered"]);
	expect(typingSeen).toEqual([]);
});

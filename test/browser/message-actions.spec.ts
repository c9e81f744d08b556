import type { Locator } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { bubble, choose, expectBubbles } from "./support/conversation";
import { expect } from "./support/fixtures";
import { test } from "./support/members";
import { enterPin, openChat, send, startChat } from "./support/steps";

async function swipeRight(target: Locator): Promise<void> {
	const { mouse } = target.page();
	const { x, y } = (await target.boundingBox()) ?? { x: 0, y: 0 };
	await mouse.move(x + 40, y + 20);
	await mouse.down();
	await mouse.move(x + 160, y + 20, { steps: 6 });
	await mouse.up();
}

test("two people reply, react and edit, and a quote goes with its original", async ({
	newPerson,
}) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newPerson("Ben")]);
	await startChat(ava, ben);
	await send(ava, "Lunch at one?");
	await openChat(ben, ava);

	await bubble(ben, "Lunch at one?").hover();
	await swipeRight(bubble(ben, "Lunch at one?"));
	await expect(ben.page.getByRole("button", { name: "Cancel reply" })).toBeVisible();
	await send(ben, "Yes please");
	await expect(bubble(ava, "Yes please")).toContainText("Lunch at one?");
	await choose(ava, bubble(ava, "Yes please"), "Reply");
	const composer = ava.page.getByRole("textbox", { name: "Message" });
	await expect(composer).toBeFocused();
	await send(ava, "Booked");
	await expect(bubble(ben, "Booked")).toContainText("Yes please");

	await choose(ben, bubble(ben, "Booked"), "React with 👍");
	await choose(ava, bubble(ava, "Booked"), "More reactions");
	await ava.page.getByRole("dialog").getByRole("textbox", { name: "Search" }).fill("Pizza");
	await expectAccessible(ava.page);
	await ava.page.getByRole("button", { name: "🍕" }).click();
	await ben.page.getByRole("button", { name: "Reactions: 👍 1, 🍕 1" }).click();
	await ben.page.getByRole("button", { name: "Tap to remove" }).click();
	await expect(
		ava.page.getByRole("button", { name: "Reactions: 🍕 1", exact: true }),
	).toBeVisible();

	await composer.fill("a draft");
	await choose(ava, bubble(ava, "Lunch at one?"), "Edit");
	await expect(composer).toHaveValue("Lunch at one?");
	await composer.fill("Lunch at two?");
	await ava.page.getByRole("button", { name: "Back" }).click();
	await openChat(ava, ben);
	await expect(composer).toHaveValue("Lunch at two?");
	await expectAccessible(ava.page);
	await ava.page.getByRole("button", { name: "Save" }).click();
	await expect(composer).toHaveValue("a draft");
	await expect(bubble(ben, "Lunch at two?")).toContainText("Edited");
	await expect(bubble(ben, "Yes please")).toContainText("Lunch at two?");

	await choose(ava, bubble(ava, "Lunch at two?"), "Delete for everyone");
	await ava.page.getByRole("button", { name: "Delete", exact: true }).click();
	await expectBubbles(ben, ["This message was deleted", "Original message unavailable", "Booked"]);
});

test("a message is forwarded to the chats that are picked", async ({ newPerson, newMember }) => {
	const [ava, ben, cy, dee] = await Promise.all([
		newPerson("Ava"),
		newMember("Ben"),
		newMember("Cy"),
		newMember("Dée"),
	]);
	const { page } = ava;
	const [withBen, withCy, withDee] = await Promise.all([ben.add(ava), cy.add(ava), dee.add(ava)]);
	await Promise.all([ben.say(withBen, "Gate B12"), cy.say(withCy, "hi"), dee.say(withDee, "hi")]);
	await expect(page.getByText("hi", { exact: true })).toHaveCount(2);
	await openChat(ava, { name: "Gate B12" });

	await choose(ava, bubble(ava, "Gate B12"), "Forward");
	await page.getByRole("checkbox", { name: /Cy/ }).click();
	await page.getByRole("textbox", { name: "Search" }).fill("dee ");
	await page.getByRole("checkbox").click();
	await expectAccessible(page);
	await page.getByRole("button", { name: "Forward to 2 chats" }).click();
	await expect.poll(() => cy.texts(withCy)).toEqual(["hi", "Gate B12"]);
	await expect.poll(() => dee.texts(withDee)).toEqual(["hi", "Gate B12"]);

	await expectBubbles(ava, ["Gate B12"]);
	await page.getByRole("button", { name: "Back" }).click();
	await page.getByRole("button", { name: /Cy/ }).click();
	await expect(bubble(ava, "Gate B12")).toContainText("Forwarded");
});

test("disappearing messages leave the chat, the list and the tray, also while the app is closed", async ({
	newPerson,
}) => {
	const [ava, ben] = await Promise.all([
		newPerson("Ava", { hasFakeClock: true }),
		newPerson("Ben", { hasFakeClock: true }),
	]);
	await startChat(ava, ben);
	await send(ava, "this stays");
	await openChat(ben, ava);
	await ava.page.getByRole("button", { name: "Contact info" }).click();
	await ava.page.getByRole("button", { name: "Disappearing messages" }).click();
	await expectAccessible(ava.page);
	await ava.page.getByRole("radio", { name: "1 hour" }).click();
	await ava.page.getByRole("button", { name: "Back" }).click();
	await expect(ben.page.getByText("Ava set disappearing messages to 1 hour")).toBeVisible();
	await ben.page.getByRole("button", { name: "Back" }).click();

	await send(ava, "the door code");
	await expect(ben.page.getByText("the door code")).toBeVisible();
	await expect(ben.notifications).toHaveCount(1);
	// Offline, because a phone that hears the server keeps to the server's clock.
	await Promise.all([ava.goOffline(), ben.goOffline()]);
	await ben.page.clock.fastForward("01:01:00");
	await expect(ben.page.getByText("the door code")).toBeHidden();
	await expect(ben.notifications).toHaveCount(0);

	await ava.page.goto("about:blank");
	await ava.page.clock.fastForward("01:01:00");
	await ava.restart();
	await enterPin(ava);
	await openChat(ava, ben);
	await expectBubbles(ava, ["this stays"]);
});

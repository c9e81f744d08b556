import { saveProfile } from "@/src/actions/account";
import { safetyNumberWith } from "@/src/actions/safety";
import { othersIn } from "@/src/stores/participants";
import { expectAccessible } from "./support/accessibility";
import { expect } from "./support/fixtures";
import { test } from "./support/members";
import type { Phone } from "./support/phone";
import { startChat, tap } from "./support/steps";

async function lookUp(phone: Phone, typed: string) {
	await phone.page.getByRole("textbox", { name: "Secure ID" }).fill(typed);
	await tap(phone, "Look up");
}

test("check 3: a Secure ID shows its profile, and Add & message opens an empty chat", async ({
	newPerson,
}) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newPerson("Ben")]);
	await tap(ava, "New chat");
	await lookUp(ava, "AAAAA-AAAAA");
	await expect(ava.page.getByText("No user with this ID")).toBeVisible();
	await lookUp(ava, ava.secureId);
	await expect(ava.page.getByText("That is your own Secure ID.")).toBeVisible();

	await lookUp(ava, ` ${ben.secureId.toLowerCase().replace("-", " – ")}`);
	await expect(ava.page.getByRole("heading", { name: "Ben" })).toBeVisible();
	await expect(ava.page.getByText(ben.secureId)).toBeVisible();
	await expectAccessible(ava.page);
	await tap(ava, "Add & message");
	await expect(ava.page.getByRole("textbox", { name: "Message" })).toBeEmpty();
	await expect(ava.page.getByRole("button", { name: "Contact info" })).toContainText("Ben");

	await tap(ava, "Back");
	await expect(ava.page.getByRole("button", { name: "Ben" })).toContainText("No messages yet");
	await expect(ben.page.getByText("No chats yet")).toBeVisible();
});

test("a contact is verified, nicknamed, blocked and deleted", async ({ newPerson, newMember }) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newMember("Ben")]);
	const { page } = ava;
	await startChat(ava, ben);
	const chat = await ben.add(ava);
	const [onBensPhone] = othersIn(ben.client.store, chat).map((person) =>
		safetyNumberWith(ben.client, person)?.join(" "),
	);
	await tap(ava, "Contact info");
	await expect(page.getByText(/^(\d{5}\s*){12}$/)).toHaveText(`${onBensPhone}`);
	await page.getByRole("switch", { name: "Verified" }).click();
	await expect(page.getByRole("switch", { name: "Verified" })).toBeChecked();
	await expectAccessible(page);

	await tap(ava, "Nickname");
	await page.getByRole("textbox", { name: "Nickname" }).fill("The plumber");
	await tap(ava, "Save");
	await saveProfile(ben.client, { displayName: "Benjamin" });
	await expect(page.getByText("Goes by Benjamin")).toBeVisible();

	await tap(ava, "Back");
	await expect(page.getByRole("button", { name: "Contact info" })).toContainText("The plumber");
	await tap(ava, "Back", "New chat");
	await page.getByRole("button", { name: "The plumber" }).click();
	await tap(ava, "Contact info", "Block");
	await page.getByRole("dialog").getByRole("button", { name: "Block" }).click();
	await tap(ava, "Delete contact", "Delete");
	await expect(page.getByRole("button", { name: "Add contact" })).toBeVisible();
	await ben.say(chat, "let me in");
	await expect.poll(() => ben.ticks(chat)).toEqual(["refused"]);

	await tap(ava, "Unblock");
	await expect(page.getByRole("button", { name: "Block", exact: true })).toBeVisible();
	await ben.say(chat, "thank you");
	await tap(ava, "Back", "Back");
	await expect(page.getByRole("button", { name: "The plumber" })).toContainText(
		/Not a contact.*thank you/,
	);
});

test("a server that takes over 10 s gives a retry prompt", async ({ newPerson, newMember }) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newMember("Ben")]);
	await tap(ava, "New chat");
	ava.cable.stall();
	const askedAt = Date.now();
	await lookUp(ava, ben.secureId);
	await expect(ava.page.getByText("The server is taking too long")).toBeVisible({
		timeout: 30_000,
	});
	expect(Date.now() - askedAt).toBeGreaterThanOrEqual(10_000);

	ava.cable.mend();
	await tap(ava, "Retry");
	await expect(ava.page.getByRole("button", { name: "Add & message" })).toBeVisible();
});

import type { Locator } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { bubble, choose, expectBubbles, tick } from "./support/conversation";
import { expect, test } from "./support/fixtures";
import { named, type Person, send, startChat, tap } from "./support/steps";

/** Screens further down the stack stay in the page, hidden. */
function words({ page }: Person, text: string): Locator {
	return page.getByText(text, { exact: true }).filter({ visible: true });
}

const sees = (person: Person, text: string) => expect(words(person, text)).toBeVisible();

const row = ({ page }: Person, name: string) => page.getByRole("button", { name });

async function found(ava: Person, ben: Person): Promise<void> {
	await tap(ava, "New chat");
	await row(ava, "New group").click();
	await ava.page.getByRole("textbox", { name: "Search" }).fill("bén");
	await expect(ava.page.getByRole("checkbox")).toHaveCount(1);
	await ava.page.getByRole("checkbox", named(ben)).click();
	await tap(ava, "Create group");
	await sees(ava, "Enter a name with at least one visible character.");
	await ava.page.getByRole("textbox", { name: "Group name" }).fill("Field team");
	await expectAccessible(ava.page);
	await tap(ava, "Create group");
	await sees(ava, "You created the group “Field team”");
}

async function talk(ava: Person, ben: Person): Promise<void> {
	await send(ava, "Just us two");
	await expect(tick(ava, "Just us two", "Delivered")).toBeVisible();
	await choose(ava, bubble(ava, "Just us two"), "Message info");
	await sees(ava, "Delivered to");
	await row(ben, "Ava: Just us two").click();
	await sees(ava, "Read by");
	await expect(ava.page.getByRole("dialog").getByText(ben.secureId)).toBeVisible();
	await expectAccessible(ava.page);
	await tap(ava, "Close");

	await ben.page.getByRole("textbox", { name: "Message" }).fill("For");
	await sees(ava, "Ben is typing");
	await send(ben, "For now");
	await sees(ava, "Ben");
}

async function grow(ava: Person, cy: Person): Promise<void> {
	await tap(ava, "Group info", "Rename");
	await ava.page.getByRole("textbox", { name: "Group name" }).fill("Night shift");
	await expectAccessible(ava.page);
	await tap(ava, "Save");
	const choosing = ava.page.waitForEvent("filechooser");
	await tap(ava, "Add photo");
	await (await choosing).setFiles("assets/icon.png");
	await sees(ava, "Change photo");
	await tap(ava, "Add members");
	await ava.page.getByRole("checkbox").click();
	await expectAccessible(ava.page);
	await tap(ava, "Add to group");
	await expect(ava.page.getByRole("heading", { name: "3 members" })).toBeVisible();
	await expectAccessible(ava.page);

	const listed = row(cy, "Night shift");
	await expect(listed.locator('img[src^="data:image/jpeg"]').first()).toBeVisible();
	await listed.click();
	await sees(cy, "Ava added you. You can’t see messages from before you joined.");
	await expectBubbles(cy, []);
}

test("three people take a group through its whole life", async ({ newPerson, server }) => {
	test.slow();
	const [ava, ben, cy] = await Promise.all([newPerson("Ava"), newPerson("Ben"), newPerson("Cy")]);
	for (const contact of [ben, cy]) {
		await startChat(ava, contact);
		await tap(ava, "Back");
	}
	await test.step("Ava founds it with Ben", () => found(ava, ben));
	await test.step("they talk", () => talk(ava, ben));
	await test.step("it gets a new name, a photo and Cy", () => grow(ava, cy));
	await send(cy, "Hello both");
	await sees(ben, "Hello both");
	await expectAccessible(ben.page);

	await test.step("Ben is made an admin, and removes Ava", async () => {
		await tap(ben, "Group info");
		await expect(row(ben, "Leave group")).toBeVisible();
		await expect(row(ben, "Add members")).toBeHidden();
		await row(ava, ben.secureId).click();
		await tap(ava, "Make admin", "Make admin", "Back");
		await row(ben, ava.secureId).click();
		await expectAccessible(ben.page);
		await tap(ben, "Remove from group", "Remove");
		await sees(ava, "Ben removed you");
		await expect(ava.page.getByRole("textbox", { name: "Message" })).toBeHidden();
		await send(cy, "Without Ava");
		await expect(tick(cy, "Without Ava", "Delivered")).toBeVisible();
	});

	await test.step("Ben leaves it to Cy, whose leaving deletes it", async () => {
		await tap(ben, "Leave group");
		await expect(ben.page.getByText("Cy will become the admin.")).toBeVisible();
		await tap(ben, "Leave");
		await sees(ben, "You’re no longer in this group");
		await sees(cy, "You became the admin");
		expect(await server.dumpText()).not.toMatch(/Night shift|Field team/);
		const groupId = new URL(cy.page.url()).pathname.split("/").at(-1);
		const stored = () => server.query("select from conversations where id = $1", [groupId]);
		expect(await stored()).toHaveLength(1);
		await tap(cy, "Group info", "Leave group", "Leave");
		await expect.poll(stored).toEqual([]);
	});

	await expectBubbles(ava, ["Just us two", "For now", "Hello both"]);
	await tap(ava, "Back");
	await expect(row(ava, "Night shift")).toContainText("Ben removed you");
});

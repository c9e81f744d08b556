import { deleteForEveryone } from "@/src/actions/messages";
import { expectAccessible } from "./support/accessibility";
import { bubble } from "./support/conversation";
import { expect } from "./support/fixtures";
import { test } from "./support/members";
import { tap } from "./support/steps";

test("search finds names and old messages, and jumps to them", async ({ newPerson, newMember }) => {
	const [ava, zoe] = await Promise.all([newPerson("Ava"), newMember("Zoë")]);
	const { page } = ava;
	const field = page.getByRole("textbox", { name: "Search" });
	const results = page.getByRole("main").getByRole("button", { name: "Zoë" });
	const chat = await zoe.add(ava);
	await zoe.say(chat, "The old CAFÉ");
	for (let sent = 0; sent < 45; sent++) await zoe.say(chat, `filler ${sent}`);
	const regretted = await zoe.say(chat, "A wrong cafe");
	await zoe.say(chat, "The new café");
	await expect(results).toContainText("The new café");

	await field.fill("zoe");
	await expect(page.getByRole("heading", { name: "Chats", level: 2 })).toBeVisible();
	await expect(results).toHaveCount(1);
	await field.fill("teahouse");
	await expect(page.getByText("Nothing found")).toBeVisible();
	await field.fill("cafe");
	await expect(results).toHaveText([/The new café/, /A wrong cafe/, /The old CAFÉ/]);
	await expectAccessible(page);
	await deleteForEveryone(zoe.client, await zoe.message(regretted));
	await expect(results).toHaveText([/The new café/, /The old CAFÉ/]);

	await results.last().click();
	await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
	await expect(bubble(ava, "The old CAFÉ")).toBeInViewport();

	await tap(ava, "Contact info", "Search");
	await field.fill("Cafe");
	await expect(page.getByText("1 of 2")).toBeVisible();
	await expect(bubble(ava, "The new café")).toBeInViewport();
	await tap(ava, "Older match");
	await expect(page.getByText("2 of 2")).toBeVisible();
	await expect(bubble(ava, "The old CAFÉ")).toBeInViewport();
	await expectAccessible(page);
	await tap(ava, "Close search", "Back");
	await expect(field).toHaveValue("cafe");
});

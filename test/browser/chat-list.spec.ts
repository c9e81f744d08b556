import { createGroup } from "@/src/actions/groups";
import { people } from "@/src/stores/people";
import { expectAccessible } from "./support/accessibility";
import { choose } from "./support/conversation";
import { expect } from "./support/fixtures";
import { test } from "./support/members";
import { enterPin, openChat, swipeLeft, tap } from "./support/steps";

test("chats are filtered, pinned, muted, archived and deleted", async ({
	newPerson,
	newMember,
}) => {
	const [ava, ben, cy] = await Promise.all([newPerson("Ava"), newMember("Ben"), newMember("Cy")]);
	const { page } = ava;
	const rows = page.getByRole("main").getByRole("button", { name: /^(Ben|Cy|Crew) / });
	const row = (name: string) => rows.and(page.getByRole("button", { name: RegExp(`^${name}`) }));
	const show = (name: string) => page.getByRole("radio", { name }).click();
	const [withBen, withCy] = await Promise.all([ben.add(ava), cy.add(ava)]);
	await ben.say(withBen, "first");
	await expect(rows).toHaveCount(1);
	await cy.say(withCy, "second");
	await openChat(ava, { name: "Cy" });
	await page.getByRole("textbox", { name: "Message" }).fill("half a thought");
	await tap(ava, "Back");
	const memberIds = ben.client.store.ids(people);
	await createGroup(ben.client, { id: ben.client.newId(), name: "Crew", memberIds });
	await expect(rows).toContainText(["Crew", /Draft:\s*half a thought/, "first"]);

	await show("Unread");
	await expect(rows).toHaveText([/first/]);
	await show("Groups");
	await expect(rows).toHaveText([/Crew/]);
	await show("All");

	await choose(ava, row("Ben"), "Pin");
	await expect(rows).toHaveText([/first/, /Crew/, /Cy/]);
	await swipeLeft(row("Cy"));
	await tap(ava, "Mute", "Always");
	await expect(row("Cy").getByLabel("Muted")).toBeVisible();
	await expectAccessible(page);
	await choose(ava, row("Cy"), "Archive");
	await expect(rows).toHaveCount(2);

	await ava.restart();
	await enterPin(ava);
	await expect(rows).toHaveText([/first/, /Crew/]);
	await show("Archived");
	await expect(rows).toHaveText([/half a thought/]);
	await ava.background();
	await cy.say(withCy, "quietly");
	await expect(rows).toHaveText([/quietly/]);
	await ben.say(withBen, "loudly");
	await expect(ava.notifications).toHaveCount(1);
	await ava.foreground();

	await show("All");
	await choose(ava, row("Ben"), "Delete");
	await tap(ava, "Delete chat");
	await expect(rows).toHaveText([/Crew/]);
	await expect(ava.notifications).toHaveCount(0);
	await choose(ava, row("Crew"), "Delete");
	await tap(ava, "Delete chat");
	await expect(page.getByText("All your chats are archived")).toBeVisible();
	await show("Groups");
	await expect(rows).toHaveText([/Crew.*No messages yet/]);
});

test("a muted chat's messages count on the tab once its mute has ended", async ({
	newPerson,
	newMember,
}) => {
	const [ava, ben] = await Promise.all([
		newPerson("Ava", { hasFakeClock: true }),
		newMember("Ben"),
	]);
	const { page } = ava;
	const row = page.getByRole("main").getByRole("button", { name: /^Ben / });
	const badge = page.getByRole("tab", { name: "Chats" }).getByText("1");
	await ben.say(await ben.add(ava), "hello");
	await expect(badge).toBeVisible();
	await choose(ava, row, "Mute");
	await tap(ava, "For 1 hour");
	await expect(row.getByLabel("Muted")).toBeVisible();
	await expect(badge).toBeHidden();
	await ava.goOffline();
	await page.clock.fastForward("01:01:00");
	await expect(badge).toBeVisible();
});

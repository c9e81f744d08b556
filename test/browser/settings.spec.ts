import { addAndMessage, lookUp } from "@/src/actions/contacts";
import { nameOf, people } from "@/src/stores/people";
import { expectAccessible } from "./support/accessibility";
import { expect } from "./support/fixtures";
import { test } from "./support/members";
import { enterPin, openChat, tap } from "./support/steps";

test("on an iPhone, Settings renames, unblocks, changes the PIN and, after a reinstall, ends the account", async ({
	newPerson,
	newMember,
}) => {
	const [ava, ben] = await Promise.all([
		newPerson("Ava", { platform: "ios", notifications: "denied" }),
		newMember("Ben"),
	]);
	const { page } = ava;
	const open = (name: string) => page.getByRole("button", { name }).click();
	const nameAtBens = () => nameOf(ben.client.store.all(people)[0]);
	await ben.say(await addAndMessage(ben.client, await lookUp(ben.client, ava.secureId)), "hi");
	await openChat(ava, { name: "Ben" });
	await tap(ava, "Block");
	await page.getByRole("dialog").getByRole("button", { name: "Block" }).click();
	await tap(ava, "Back");
	await page.getByRole("tab", { name: "Settings" }).click();

	await expect(page.getByText("An iPhone can’t wake a closed app")).toBeVisible();
	await open("Notifications are off");
	await tap(ava, "Allow");
	await expect(page.getByText("Notifications are off")).toBeHidden();

	await open("Blocked list");
	await expectAccessible(page);
	await tap(ava, "Unblock Ben");
	await expect(page.getByText("Nobody is blocked")).toBeVisible();
	await tap(ava, "Back");

	await open("Edit profile");
	await page.getByLabel("Display name").fill("   ");
	await tap(ava, "Save");
	await expect(page.getByRole("alert")).toContainText("at least one visible character");
	await page.getByLabel("Display name").fill("🦊 Ava");
	await tap(ava, "Save");
	await expect.poll(nameAtBens).toBe("🦊 Ava");

	await open("Change PIN");
	for (const pin of ["123456", "654321", "654320"]) await enterPin(ava, pin);
	await expect(page.getByRole("alert")).toContainText("didn’t match");
	for (const pin of ["654321", "654321"]) await enterPin(ava, pin);
	await expect(page.getByText("PIN changed")).toBeVisible();

	await ava.uninstall();
	await ava.restart("/settings");
	await expect(page.getByText("Alcove was on this phone before")).toBeVisible();
	await enterPin(ava, "123456");
	await expect(page.getByRole("alert")).toHaveText("Wrong PIN.");
	await enterPin(ava, "654321");
	await expect(page.getByText("Your account is here, but its chats aren’t")).toBeVisible();
	await expectAccessible(page);
	await tap(ava, "Keep this account");
	await expect(page.getByText(ava.secureId)).toBeVisible();

	await tap(ava, "Sign out");
	await expect(page.getByRole("dialog")).toContainText("can’t be recovered");
	await ava.goOffline();
	await tap(ava, "Sign out and delete");
	await expect(page.getByRole("alert")).toContainText("Can’t reach the server");
	await expectAccessible(page);
	await ava.goOnline();
	await tap(ava, "Sign out and delete");
	await expect(page.getByRole("button", { name: "Create account" })).toBeVisible();
	await expect.poll(nameAtBens).toBe("Deleted account");
	await expect.poll(ava.storedText).not.toContain("secret/");
});

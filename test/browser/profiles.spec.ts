import { addAndMessage, lookUp } from "@/src/actions/contacts";
import { type Cable, layCable } from "@/test/harness/cable";
import { startTestServer } from "@/test/harness/server";
import { expectAccessible } from "./support/accessibility";
import { expect } from "./support/fixtures";
import { test as base } from "./support/members";
import type { Phone } from "./support/phone";
import { openChat, SECURE_ID, send, signUp, startChat, tap } from "./support/steps";

const JOIN_CODE = "blue-heron-42";

const test = base.extend<{ office: Cable }>({
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
	async office({}, use) {
		const server = await startTestServer({ joinCode: JOIN_CODE });
		const cable = await layCable(server.url);
		await use(cable);
		await cable.close();
		await server.stop();
	},
});

async function switchTo(phone: Phone, label: string) {
	await tap(phone, "Profiles");
	await phone.page.getByRole("dialog").getByRole("button", { name: label }).click();
	await expect(phone.page.getByRole("note", { name: `Profile: ${label}` })).toBeVisible();
}

test("two profiles on two servers both receive, and nothing crosses between them", async ({
	office,
	newPhone,
	newPerson,
	newMember,
}) => {
	test.slow();
	const options = { otherServerUrls: [office.url] };
	const [ava, cysPhone, ben] = await Promise.all([
		newPerson("Ava", options),
		newPhone(options),
		newMember("Ben"),
	]);
	const { page } = ava;
	const main = page.getByRole("main");

	const atWork = await test.step("Ava adds a profile by address and code", async () => {
		await tap(ava, "Profiles", "Add profile");
		await page.getByRole("textbox", { name: "Label" }).fill("Work");
		await page.getByRole("switch", { name: "Use your own server" }).click();
		await page.getByLabel("Server address").fill(new URL(office.url).host);
		await page.getByLabel("Join code").fill("grey-heron");
		await tap(ava, "Create profile");
		await expect(page.getByRole("alert")).toContainText("That join code isn’t right");
		await expectAccessible(page);
		await page.getByLabel("Join code").fill(JOIN_CODE);
		await tap(ava, "Create profile");
		await page.getByLabel("Display name").fill("Dr Stone");
		const secureId = await page.getByText(SECURE_ID).innerText();
		await tap(ava, "Continue");
		await switchTo(ava, "Ava");
		return { secureId };
	});

	await cysPhone.restart(`/join?${new URLSearchParams({ at: office.url, code: JOIN_CODE })}`);
	await expect(cysPhone.page.getByLabel("Join code")).toHaveValue(JOIN_CODE);
	const cy = await signUp(cysPhone, "Cy");

	await test.step("each gets a message, and the switcher counts them", async () => {
		await ben.say(
			await addAndMessage(ben.client, await lookUp(ben.client, ava.secureId)),
			"dinner plan",
		);
		await openChat(ava, { name: "Ben" });
		await page.getByRole("textbox", { name: "Message" }).fill("half a thought");
		await tap(ava, "Back");
		await startChat(cy, atWork);
		await send(cy, "budget plan");
		await tap(ava, "Profiles");
		await expect(page.getByRole("button", { name: /^Work.*1 unread/ })).toBeVisible();
		await expectAccessible(page);
		await tap(ava, "Close");
		await expect(main).not.toContainText("budget");
	});

	await test.step("a notification opens its own profile, with nothing of the other", async () => {
		await ava.notifications.filter({ hasText: "New message" }).click();
		await expect(page.getByRole("note", { name: "Profile: Work" })).toBeVisible();
		await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("");
		await page.getByText("budget plan").filter({ visible: true }).click({ delay: 700 });
		await tap(ava, "Forward");
		await expect(page.getByRole("checkbox")).toHaveText([/Cy/]);
		await tap(ava, "Back", "Back");
		await page.getByLabel("Search", { exact: true }).fill("plan");
		await expect(main).toContainText("budget plan");
		await expect(main).not.toContainText(/Ben|dinner|half a thought/);
	});

	await test.step("a call to the profile behind says which it is for", async () => {
		await switchTo(ava, "Ava");
		await tap(cy, "Voice call");
		await expect(page.getByRole("button", { name: "Accept" })).toBeVisible();
		await expect(page.getByRole("note", { name: "Profile: Work" })).toBeVisible();
		await tap(ava, "Accept", "Hang up", "Back");
		await expect(cy.page.getByRole("button", { name: "Hang up" })).toBeHidden();
	});

	await test.step("paused, it misses a call without ringing", async () => {
		await tap(ava, "Profiles", "Label and quiet hours");
		await page.getByRole("switch", { name: "Pause this profile" }).click();
		await expectAccessible(page);
		await tap(ava, "Back");
		await tap(cy, "Voice call");
		await expect(cy.page.getByText("Calling…")).toBeVisible();
		await page.getByRole("tab", { name: "Calls" }).click();
		await expect(page.getByRole("button", { name: "Accept" })).toBeHidden();
		await tap(cy, "Hang up");
		await expect(page.getByRole("button", { name: /Missed/ })).toBeVisible();
		await expect(ava.notifications).toHaveCount(0);
	});

	await test.step("deleting it leaves the other whole", async () => {
		await page.getByRole("tab", { name: "Settings" }).click();
		await tap(ava, "Delete account", "Delete for good");
		await openChat(ava, { name: "Ben" });
		await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("half a thought");
	});

	await test.step("deleting the last returns to Welcome", async () => {
		await tap(cy, "Back");
		await cy.page.getByRole("tab", { name: "Settings" }).click();
		await tap(cy, "Delete account", "Delete for good");
		await expect(cy.page.getByText("A private place to talk")).toBeVisible();
	});
});

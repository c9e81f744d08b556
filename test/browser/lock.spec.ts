import { addAndMessage, lookUp } from "@/src/actions/contacts";
import { expectAccessible } from "./support/accessibility";
import { expect } from "./support/fixtures";
import { test } from "./support/members";
import { enterPin, tap } from "./support/steps";

test("check 2: six wrong PINs bring a 60 s lockout and disable the input", async ({
	newPerson,
}) => {
	const ava = await newPerson("Ava", { hasFakeClock: true });
	const { page } = ava;
	const input = page.getByLabel("PIN", { exact: true });
	await ava.restart();
	await expect(input).toBeFocused();
	await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));

	for (let guess = 0; guess < 6; guess++) {
		await page.keyboard.type("000000");
		await expect(input).toHaveValue("");
	}
	await expect(page.getByRole("alert")).toHaveText("Too many wrong PINs.");
	await expect(page.getByRole("timer")).toHaveText("Try again in 60 s");
	await expect(input).toBeDisabled();
	await expect(page.getByRole("button", { name: "1", exact: true })).toBeDisabled();

	await page.clock.resume();
	await ava.restart();
	await expect(input).toBeDisabled();
	await expectAccessible(page);
	await page.clock.fastForward(60_000);
	await tap(ava, ..."123456");
	await expect(page.getByText("No chats yet")).toBeVisible();
});

test("nothing gets round the lock, and unlocking goes where the user was headed", async ({
	newPerson,
	newMember,
}) => {
	const [ava, ben] = await Promise.all([
		newPerson("Ava", { hasFakeClock: true }),
		newMember("Ben"),
	]);
	const { page } = ava;
	const composer = page.getByRole("textbox", { name: "Message" });
	const chat = await addAndMessage(ben.client, await lookUp(ben.client, ava.secureId));
	async function expectOnlyUnlock() {
		await expect(page.getByRole("heading", { name: "Unlock" })).toBeVisible();
		expect(await page.locator("body").textContent()).not.toMatch(/Ben|the plan/);
	}

	await page.getByRole("tab", { name: "Settings" }).click();
	await page.getByRole("switch", { name: "Unlock with biometrics" }).click();
	await tap(ava, "Touch sensor");
	await expect(page.getByRole("switch", { name: "Unlock with biometrics" })).toBeChecked();

	await test.step("a cancelled prompt, then a notification", async () => {
		await ava.restart();
		await tap(ava, "Cancel");
		await ben.say(chat, "the plan");
		await expect(ava.notifications).toHaveText(["New message"]);
		await ava.notifications.click();
		await expectOnlyUnlock();
		await tap(ava, "Unlock with biometrics", "Touch sensor");
		await expect(composer).toBeVisible();
	});

	await test.step("a minute in the background", async () => {
		await tap(ava, "Contact info");
		await ava.background();
		await expect(page.getByRole("img", { name: "Alcove is hidden" })).toBeVisible();
		await page.clock.fastForward(60_000);
		await ava.foreground();
		await tap(ava, "Cancel");
		await expectOnlyUnlock();
		await enterPin(ava);
		await expect(page.getByRole("heading", { name: "Contact info" })).toBeVisible();
		await tap(ava, "Back");
		await expect(composer).toBeVisible();
	});

	await test.step("a link to the chat", async () => {
		await ava.restart(`/chat/${chat}`);
		await tap(ava, "Cancel");
		await expectOnlyUnlock();
		await enterPin(ava);
		await expect(composer).toBeVisible();
	});

	await test.step("Back", async () => {
		await tap(ava, "Contact info");
		await ava.background();
		await page.clock.fastForward(60_000);
		await ava.foreground();
		await page.goBack();
		await tap(ava, "Cancel");
		await expectOnlyUnlock();
	});
});

import type { Page } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { expect } from "./support/fixtures";
import { button } from "./support/media";
import { test } from "./support/members";
import { openChat, startChat } from "./support/steps";

/** Presses the microphone until the timer shows so many seconds, and gives where the finger is. */
async function holdFor(page: Page, seconds: number) {
	const { x = 0, y = 0 } = (await button(page, "Record voice note").boundingBox()) ?? {};
	const finger = { x: x + 24, y: y + 24 };
	await page.mouse.move(finger.x, finger.y);
	await page.mouse.down();
	await page.waitForFunction(
		(least) => Number(document.querySelector("[role=timer]")?.textContent?.slice(2)) >= least,
		seconds,
	);
	return finger;
}

test("check 7: a ten-second voice note plays with its duration", async ({ newPerson }) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newPerson("Ben")]);
	await startChat(ava, ben);
	await holdFor(ava.page, 10);
	await ava.page.mouse.up();

	await expect(ben.page.getByText(/Voice note \(0:1[01]\)/)).toBeVisible();
	await openChat(ben, ava);
	const note = ben.page.getByRole("article");
	await expect(note.getByText(/^0:1[01]$/)).toBeVisible();
	await expectAccessible(ben.page);

	const positionMs = async () =>
		Number(await note.getByRole("slider").getAttribute("aria-valuenow"));
	await button(note, "Play").click();
	await expect.poll(positionMs).toBeGreaterThan(500);
	await button(note, "Pause").click();
	await expect(button(note, "Play")).toBeVisible();

	await note.getByRole("slider").click();
	await expect.poll(positionMs).toBeGreaterThan(4000);
	await button(note, "Speed 1×").click();
	await expect(button(note, "Speed 1.5×")).toBeVisible();
	await button(note, "Play").click();
	// The position is the player's own, so there really is that much sound.
	await expect.poll(positionMs, { intervals: [50] }).toBeGreaterThan(8000);
	await expect(button(note, "Play")).toBeVisible();
	expect(await positionMs()).toBe(0);
});

test("a tap and a slide send nothing; a locked or hands-free take waits", async ({
	newPerson,
	newMember,
}) => {
	const [ava, ben] = await Promise.all([
		newPerson("Ava", { microphone: "denied" }),
		newMember("Ben"),
	]);
	const { page } = ava;
	const microphone = button(page, "Record voice note");
	await startChat(ava, ben);

	await microphone.click();
	await button(page.getByRole("dialog", { name: "Microphone is off" }), "Open settings").click();
	await button(page, "Allow").click();
	await microphone.click();
	await expect(page.getByText("Hold to record, release to send.")).toBeVisible();

	const finger = await holdFor(page, 1);
	await page.mouse.move(finger.x - 150, finger.y, { steps: 5 });
	await page.mouse.up();
	await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();

	await holdFor(page, 2);
	await page.mouse.move(finger.x, finger.y - 100, { steps: 5 });
	await page.mouse.up();
	await expect(button(page, "Stop recording")).toBeVisible();
	await ava.background();
	await ava.foreground();
	await expect(button(page, "Play")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Discard recording").click();
	await expect(page.getByRole("article")).toHaveCount(0);

	await microphone.press("Enter");
	await expect(page.getByRole("timer")).not.toHaveText(/0:0[01]/);
	await button(page, "Send").click();
	await expect(page.getByRole("article").getByLabel("Delivered")).toBeVisible();
});

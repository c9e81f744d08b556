import { randomBytes } from "node:crypto";
import { truncate, writeFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { gifWith, withExif } from "@/test/pictures";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import {
	attach,
	button,
	chooseFiles,
	describePicture,
	drawPicture,
	handedOverBy,
} from "./support/media";
import { enterPin, openChat, send, startChat } from "./support/steps";

const CAMERA_MODEL = "Snoop 3000";
const TURN_CLOCKWISE = 6;

/** Too small to need resizing, which is when metadata is most easily left in. */
async function sidewaysPhoto(page: Page) {
	const jpeg = await drawPicture(page, "image/jpeg", 400, 300);
	return {
		name: "home.jpg",
		mimeType: "image/jpeg",
		buffer: withExif(jpeg, TURN_CLOCKWISE, CAMERA_MODEL),
	};
}

test("check 8: 120 MB is refused unsent, and a document arrives byte for byte", async ({
	newPerson,
}) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newPerson("Ben")]);
	await startChat(ava, ben);
	const requests: string[] = [];
	ava.page.on("request", (request) => requests.push(request.url()));

	const huge = test.info().outputPath("huge.bin");
	await writeFile(huge, "");
	await truncate(huge, 120 * 1024 * 1024);
	await attach(ava, "Document", huge);
	await expect(ava.page.getByText("File too large (max 100 MB)")).toBeVisible();
	await button(ava.page, "OK").click();
	expect(requests.filter((url) => url.includes("/attachments"))).toEqual([]);

	const report = { name: "Q3 #2 50%.pdf", content: randomBytes(2_500_000) };
	await ava.goOffline();
	await attach(ava, "Document", {
		name: report.name,
		mimeType: "application/pdf",
		buffer: report.content,
	});
	await send(ava, "For Friday");
	await expect(button(ava.page, "Cancel upload")).toBeVisible();
	await ava.restart();
	await enterPin(ava);
	await ava.goOnline();

	await openChat(ben, ava);
	const card = ben.page.getByRole("article");
	await expect(card).toContainText("PDF · 2.4 MB");
	await expect(card).toContainText("For Friday");
	await button(card, "Download").click();
	const opened = await handedOverBy(card.getByRole("button", { name: report.name }));
	expect(opened.name).toBe(report.name);
	expect(opened.content.equals(report.content)).toBe(true);
	await expectAccessible(ben.page);
});

test("photos arrive upright, smaller and without metadata", async ({ newPerson }) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newPerson("Ben")]);
	await Promise.all([startChat(ava, ben), startChat(ben, ava)]);
	const { page } = ava;

	await attach(ava, "Photo", [
		{
			name: "plan.png",
			mimeType: "image/png",
			buffer: await drawPicture(page, "image/png", 2400, 1800),
		},
		{ name: "wave.gif", mimeType: "image/gif", buffer: gifWith(2) },
	]);
	await attach(ava, "Document", await sidewaysPhoto(page));
	await expect(page.getByText("This goes with its metadata")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Send as photo").click();
	await button(page, "Attach").click();
	await button(page, "Camera").click();
	await button(page, "Take photo").click();
	await expect(button(page, "Remove photo")).toHaveCount(4);
	await send(ava, "From today");

	const photos = ben.page.getByRole("article").filter({ has: button(ben.page, "View photo") });
	await expect(photos).toHaveCount(4);
	const saved = new Map<string, { content: Buffer; shown: Buffer }>();
	for (const photo of await photos.filter({ hasNotText: "From today" }).all()) {
		await button(photo, "View photo").click();
		const viewer = ben.page.getByRole("dialog", { name: "Photo" });
		const { name, content } = await handedOverBy(button(viewer, "Save"));
		saved.set(name, {
			content,
			shown: await viewer.getByRole("img", { name: "Photo" }).screenshot(),
		});
		if (saved.size === 1) await expectAccessible(ben.page);
		await button(viewer, "Back").click();
	}

	expect(saved.get("animation.gif")?.content).toEqual(gifWith(2));
	expect(saved.get("photo.jpg")?.content.includes(CAMERA_MODEL)).toBe(false);
	for (const [name, expected] of Object.entries({
		"photo.jpg": { width: 300, height: 400, dark: ["top right"] },
		"photo.webp": { width: 2048, height: 1536, dark: ["top left"] },
	})) {
		const { content = Buffer.of(), shown = Buffer.of() } = saved.get(name) ?? {};
		expect(await describePicture(page, content)).toEqual(expected);
		expect((await describePicture(page, shown)).dark).toEqual(expected.dark);
	}
});

test("an avatar reaches the server square, upright and without metadata", async ({ newPhone }) => {
	const phone = await newPhone();
	const { page } = phone;
	await button(page, "Create account").click();
	await enterPin(phone);
	await enterPin(phone);
	await chooseFiles(button(page, "Add photo"), await sidewaysPhoto(page));
	await expect(button(page, "Change photo")).toBeVisible();
	await page.getByLabel("Display name").fill("Ava");

	const saving = page.waitForRequest((request) => request.method() === "PATCH");
	await button(page, "Continue").click();
	const avatar = Buffer.from((await saving).postDataJSON().avatar, "base64");
	expect(avatar.includes(CAMERA_MODEL)).toBe(false);
	expect(await describePicture(page, avatar)).toEqual({
		width: 300,
		height: 300,
		dark: ["top right"],
	});
});

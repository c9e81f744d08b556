import { sendText } from "@/src/actions/messages";
import { bubble, tick } from "./support/conversation";
import { expect } from "./support/fixtures";
import { test } from "./support/members";
import type { Phone } from "./support/phone";
import { openChat, send, startChat } from "./support/steps";

const COUNT = 200;

/** Turns the wheel less than a screen at a time, so a list that skips ahead never shows the text. */
async function scrollUntilSeen(phone: Phone, text: string, step: number): Promise<void> {
	await phone.page.mouse.move(300, 300);
	await expect(async () => {
		await phone.page.mouse.wheel(0, step);
		await expect(bubble(phone, text)).toBeInViewport({ timeout: 100 });
	}).toPass({ intervals: [0] });
}

test("a long chat opens at the first unread, pages both ways, and jumps to a quote and back", async ({
	newPerson,
	newMember,
}) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newMember("Ben")]);
	const { page } = ava;
	const chat = await ben.add(ava);
	const first = await ben.say(chat, "line 1");
	for (let line = 2; line < COUNT; line++) await ben.say(chat, `line ${line}`);
	await sendText(ben.client, chat, "about that", { replyTo: first.id });
	await openChat(ava, { name: "about that" });

	const toLatest = page.getByRole("button", { name: "Jump to latest" });
	await expect(page.getByRole("heading", { name: `${COUNT} unread messages` })).toBeInViewport();
	await scrollUntilSeen(ava, "line 70", 400);
	await toLatest.click();
	await expect(bubble(ava, "about that")).toBeInViewport();
	await expect(toLatest).toBeHidden();

	await scrollUntilSeen(ava, "line 140", -400);
	await bubble(ava, "line 140").hover();
	const place = await bubble(ava, "line 140").boundingBox();
	await ben.say(chat, "meanwhile");
	await expect(page.getByRole("img", { name: "1 new" })).toBeVisible();
	expect(await bubble(ava, "line 140").boundingBox()).toEqual(place);
	await toLatest.click();
	await expect(bubble(ava, "meanwhile")).toBeInViewport();
	await expect.poll(async () => (await ben.ticks(chat)).at(-1)).toBe("read");

	await bubble(ava, "about that").getByRole("button").click();
	await expect(bubble(ava, "line 2")).toBeInViewport();
	await expect(bubble(ava, "line 1")).toBeInViewport();
	await send(ava, "back again");
	await expect(bubble(ava, "back again")).toBeInViewport();

	await page.getByRole("button", { name: "Back", exact: true }).click();
	await ben.say(chat, "one more");
	await openChat(ava, { name: "one more" });
	await expect(page.getByRole("heading", { name: "1 unread message" })).toBeInViewport();
	await expect(toLatest).toBeHidden();
	await expect(bubble(ava, "one more")).toBeInViewport({ ratio: 1 });
});

test("a keystroke draws no bubble again, and a new message only its own", async ({
	newPerson,
	newMember,
}) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newMember("Ben")]);
	const chat = await ben.add(ava);
	await startChat(ava, ben);
	await send(ava, "mine");
	await ben.say(chat, "theirs");
	await expect(tick(ava, "mine", "Delivered")).toBeVisible();
	await expect(bubble(ava, "theirs")).toBeVisible();

	// React keeps an element's props on its node, and replaces them each time that it draws it.
	const countRedrawn = await ava.page.evaluateHandle(() => {
		const propsOf = (node: Element) =>
			Object.entries(node).find(([key]) => key.startsWith("__reactProps"))?.[1];
		const nodes = [...document.querySelectorAll("article, article div")];
		const before = nodes.map(propsOf);
		return () =>
			nodes.filter((node, index) => !before[index] || propsOf(node) !== before[index]).length;
	});
	await ava.page.getByRole("textbox", { name: "Message" }).pressSequentially("typed");
	await ava.page.keyboard.press("Enter");
	await expect(tick(ava, "typed", "Delivered")).toBeVisible();
	await ben.say(chat, "answer");
	await expect(bubble(ava, "answer")).toBeVisible();
	expect(await countRedrawn.evaluate((count) => count())).toBe(0);
});

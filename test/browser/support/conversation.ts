import { expect, type Locator } from "@playwright/test";
import type { Phone } from "./phone";

/** The oldest bubble with exactly this text: any later one only quotes it. */
export function bubble({ page }: Phone, text: string): Locator {
	return page
		.getByRole("article")
		.filter({ has: page.getByText(text, { exact: true }) })
		.last();
}

export function tick(phone: Phone, text: string, name: string): Locator {
	return bubble(phone, text).getByRole("img", { name, exact: true });
}

/** Long-presses a bubble and picks from its menu. */
export async function choose({ page }: Phone, target: Locator, name: string): Promise<void> {
	const menu = page.getByRole("dialog");
	await target.hover();
	await page.mouse.down();
	await expect(menu).toBeVisible();
	await page.mouse.up();
	await menu.getByRole("button", { name, exact: true }).click();
}

/** Oldest first. */
export function expectBubbles({ page }: Phone, texts: string[]): Promise<void> {
	const newestFirst = texts.map((text) => expect.stringContaining(text)).reverse();
	return expect.poll(() => page.getByRole("article").allInnerTexts()).toEqual(newestFirst);
}

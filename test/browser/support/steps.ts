import { expect, type Locator } from "@playwright/test";
import type { Phone } from "./phone";

const PIN = "123456";
export const SECURE_ID = /^[A-HJ-NP-Z2-9]{5}-[A-HJ-NP-Z2-9]{5}$/;

export interface Person extends Phone {
	name: string;
	secureId: string;
}

export async function enterPin({ page }: Phone, pin = PIN): Promise<void> {
	const input = page.getByLabel("PIN", { exact: true });
	await expect(input).toHaveValue("");
	await input.fill(pin);
}

/** From Welcome to the empty chat list. */
export async function signUp(phone: Phone, name: string): Promise<Person> {
	const { page } = phone;
	await page.getByRole("button", { name: "Create account" }).click();
	await enterPin(phone);
	await enterPin(phone);
	await page.getByLabel("Display name").fill(name);
	const secureId = await page.getByText(SECURE_ID).innerText();
	await page.getByRole("button", { name: "Continue" }).click();
	await expect(page.getByText("No chats yet")).toBeVisible();
	return { ...phone, name, secureId };
}

/** A plain string would ignore case, and so match the letters of someone else's Secure ID. */
export function named({ name }: Pick<Person, "name">): { name: RegExp } {
	return { name: RegExp(name) };
}

/** From the chat list to the conversation with the other person. */
export async function startChat({ page }: Phone, other: Pick<Person, "secureId">): Promise<void> {
	await page.getByRole("button", { name: "New chat" }).click();
	await page.getByRole("textbox", { name: "Secure ID" }).fill(other.secureId);
	await page.getByRole("button", { name: "Look up" }).click();
	await page.getByRole("button", { name: "Add & message" }).click();
	await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
}

/** From the chat list. */
export async function openChat({ page }: Phone, other: Pick<Person, "name">): Promise<void> {
	await page.getByRole("main").getByRole("button", named(other)).click();
	await expect(page.getByRole("button", { name: "Contact info" })).toBeVisible();
}

/** In an open conversation. */
export async function send({ page }: Phone, text: string): Promise<void> {
	const composer = page.getByRole("textbox", { name: "Message" });
	await composer.fill(text);
	await page.getByRole("button", { name: "Send", exact: true }).click();
	await expect(composer).toHaveValue("");
}

/** Presses the buttons with exactly these names, one after another. */
export async function tap({ page }: Phone, ...names: string[]): Promise<void> {
	for (const name of names) await page.getByRole("button", { name, exact: true }).click();
}

/** Uncovers the actions of a row in the chat list. */
export async function swipeLeft(row: Locator): Promise<void> {
	const { mouse } = row.page();
	await row.hover({ position: { x: 300, y: 30 } });
	const { y = 0 } = (await row.boundingBox()) ?? {};
	await mouse.down();
	await mouse.move(80, y + 30, { steps: 8 });
	await mouse.up();
}

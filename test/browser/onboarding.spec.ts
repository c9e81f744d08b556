import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { enterPin, SECURE_ID } from "./support/steps";

test("check 1: an account is made with a PIN and a name, and no contact field", async ({
	newPhone,
}) => {
	const phone = await newPhone();
	const { page } = phone;
	const asked: (string | null)[] = [];
	async function arriveAt(heading: string) {
		await expect(page.getByRole("heading", { name: heading, exact: true })).toBeVisible();
		const inputs = page.locator("input, textarea");
		asked.push(...(await inputs.evaluateAll((all) => all.map((input) => input.ariaLabel))));
		await expectAccessible(page);
	}

	await arriveAt("Alcove");
	await page.getByRole("button", { name: "Create account" }).click();
	await arriveAt("Set PIN");
	await enterPin(phone, "123456");
	await enterPin(phone, "123456");
	await arriveAt("Profile setup");
	await page.getByLabel("Display name").fill("Ava");
	await page.getByRole("button", { name: "Continue" }).click();

	await expect(page.getByText("No chats yet — add a contact by Secure ID")).toBeVisible();
	await page.getByRole("tab", { name: "Settings" }).click();
	await arriveAt("Settings");
	await expect(page.getByText(SECURE_ID)).toBeVisible();
	expect(asked).toEqual(["PIN", "Display name"]);

	await phone.restart();
	await arriveAt("Unlock");
	await enterPin(phone, "123456");
	await expect(page.getByText("No chats yet")).toBeVisible();
});

import { ownInvitation } from "@/src/actions/invitations";
import { invitationLink, invitationPath } from "@/src/text/invitation";
import { expectAccessible } from "./support/accessibility";
import { expect } from "./support/fixtures";
import { test } from "./support/members";
import type { Phone } from "./support/phone";
import { enterPin, openChat, send, tap } from "./support/steps";

function holdUp({ page }: Phone, buffer: Buffer) {
	const picture = { name: "code.png", mimeType: "image/png", buffer };
	return page.getByLabel("Choose a picture").setInputFiles(picture);
}

test("scanning adds and verifies, and refuses a swapped key", async ({ newPerson, server }) => {
	const ava = await newPerson("Ava");
	const ben = await newPerson("Ben", { cable: ava.cable, colorScheme: "dark" });
	await tap(ben, "My QR code");
	await expectAccessible(ben.page);
	const bensCode = await ben.page.getByRole("img", { name: "Your QR code" }).screenshot();

	const swapKeys = () =>
		server.query(
			`update users set public_key = other.public_key from users other
			where users.secure_id = any($1) and other.secure_id = any($1) and other.id <> users.id`,
			[[ava, ben].map(({ secureId }) => secureId.replace("-", ""))],
		);
	await swapKeys();
	await tap(ava, "New chat", "Scan a code");
	await holdUp(ava, bensCode);
	await expect(ava.page.getByText("doesn’t match the key")).toBeVisible();
	await expectAccessible(ava.page);

	await swapKeys();
	await tap(ava, "Retry");
	await holdUp(ava, bensCode);
	await send(ava, "good to meet you");
	await tap(ava, "Back");
	await expect(ava.page.getByRole("img", { name: "Verified" })).toBeVisible();

	const sharing = ava.page.waitForEvent("download");
	await tap(ava, "My QR code", "Share as a picture", "Save file");
	const avasCode = Buffer.concat(await (await (await sharing).createReadStream()).toArray());
	await tap(ben, "Back");
	await openChat(ben, ava);
	await tap(ben, "Contact info", "Scan their code");
	await holdUp(ben, avasCode);
	await expect(ben.page.getByRole("switch", { name: "Verified" })).toBeChecked();
});

test("a link opens after Unlock and adds without verifying", async ({ newPerson, newMember }) => {
	const [ava, ben] = await Promise.all([newPerson("Ava", { camera: "denied" }), newMember("Ben")]);
	const { page } = ava;
	await tap(ava, "New chat", "Scan a code", "Not now");
	await expect(page.getByText("Scanning needs the camera.")).toBeVisible();
	await tap(ava, "Back");

	// Ben knows the server by another address, and any request to that would fail the test.
	const invitation = ownInvitation(ben.client);
	await page.getByRole("textbox", { name: "Secure ID" }).fill(`Hi! ${invitationLink(invitation)}`);
	await tap(ava, "Look up");
	await expect(page.getByText("This invitation is for another server")).toBeVisible();

	await ava.restart(invitationPath({ ...invitation, serverUrl: ava.cable.url }));
	await enterPin(ava);
	await expect(page.getByRole("heading", { name: "Ben" })).toBeVisible();
	await expectAccessible(page);
	await tap(ava, "Add & message", "Contact info");
	await expect(page.getByRole("switch", { name: "Verified" })).not.toBeChecked();
});

import { button, chooseFiles } from "@/test/browser/support/media";
import { enterPin, tap } from "@/test/browser/support/steps";
import { fill, openTab, test } from "./support/cast";
import { FACES, pickedFileOf } from "./support/drawings";
import { shoot } from "./support/shoot";

test("signing up, and the empty app", async ({ newPhone }) => {
	const phone = await newPhone();
	const { page } = phone;
	await shoot(phone, "welcome", "A private place to talk");
	await tap(phone, "Use your own server");
	await shoot(phone, "welcome-own-server", "Join code");
	await tap(phone, "Back", "Create account");
	await shoot(phone, "set-pin", "Set PIN");
	for (const pin of ["123456", "123450"]) await enterPin(phone, pin);
	await shoot(phone, "set-pin-mismatch", "didn’t match");
	for (const pin of ["123456", "123456"]) await enterPin(phone, pin);
	await tap(phone, "Continue");
	await shoot(phone, "profile-setup-error", "visible character");
	await fill(phone, "Display name", "Maya Rao");
	await chooseFiles(button(page, "Add photo"), await pickedFileOf(page, FACES.maya));
	await shoot(phone, "profile-setup", "Change photo");
	await tap(phone, "Continue");

	await shoot(phone, "chats-empty", "No chats yet");
	await tap(phone, "My QR code");
	await shoot(phone, "my-code", "Share link");
	await tap(phone, "Scan a code");
	await shoot(phone, "scan", "point the camera");
	await tap(phone, "Back", "Back", "New chat");
	await fill(phone, "Secure ID", "K7M2P-X9QRT");
	await tap(phone, "Look up");
	await shoot(phone, "new-chat-unknown", "No user with this ID");
	await tap(phone, "New group");
	await shoot(phone, "new-group-empty", "No contacts to add");
	await tap(phone, "Back", "Back");
	await openTab(phone, "Calls");
	await shoot(phone, "calls-empty", "No calls yet");
});

test("the lock, and what can go wrong at the start", async ({ maya }) => {
	await maya.restart("/somewhere-else");
	await shoot(maya, "unlock", "Enter your PIN");
	await tap(maya, "Forgot PIN?");
	await shoot(maya, "unlock-forgotten", "can’t be reset");
	await tap(maya, "Cancel");
	await enterPin(maya);
	await shoot(maya, "link-unknown", "can’t open this link");

	await maya.uninstall();
	await maya.restart();
	await enterPin(maya);
	await shoot(maya, "reinstalled", "Your account is here");
	await maya.restart();
	for (let guess = 0; guess < 5; guess++) await enterPin(maya, "000000");
	await shoot(maya, "unlock-locked-out", "Too many wrong PINs");
});

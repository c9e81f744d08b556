import { tap } from "@/test/browser/support/steps";
import { fill, open, openTab, test } from "./support/cast";
import { shoot } from "./support/shoot";

const PAGES = [
	["Edit profile", "settings-profile", "Anyone with your Secure ID", "Back"],
	["Change PIN", "settings-pin", "Current PIN", "Back"],
	["Blocked list", "settings-blocked-empty", "Nobody is blocked", "Back"],
	["What the server can see", "settings-server", "It can’t see", "Back"],
	["Credits", "settings-credits", "Built with", "Back"],
	["Appearance", "settings-appearance", "Dark", "Close"],
	["Sign out", "settings-sign-out", "can’t be recovered", "Cancel"],
	["Delete account", "settings-delete", "Delete this account?", "Cancel"],
] as const;

test("Settings and profiles", async ({ maya }) => {
	const switchFor = (name: string) => maya.page.getByRole("switch", { name });
	await openTab(maya, "Settings");
	await shoot(maya, "settings", "Your Secure ID");
	await switchFor("Read receipts").evaluate((row) => row.scrollIntoView({ block: "center" }));
	await shoot(maya, "settings-middle", "Read receipts");
	for (const [row, name, words, wayOut] of PAGES) {
		await open(maya, row);
		await shoot(maya, name, words);
		await tap(maya, wayOut);
	}
	await shoot(maya, "settings-end", "Delete account");

	await openTab(maya, "Chats");
	await tap(maya, "Profiles", "Add profile");
	await fill(maya, "Label", "Work");
	await shoot(maya, "profiles-add", "Create profile");
	await tap(maya, "Create profile");
	await fill(maya, "Display name", "Dr Rao");
	await tap(maya, "Continue", "Profiles");
	await shoot(maya, "profiles", "Add profile");
	await tap(maya, "Label and quiet hours");
	await switchFor("Quiet hours").click();
	await shoot(maya, "profiles-options", "Until");
});

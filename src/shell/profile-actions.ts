import { clearTray } from "./notifications/tray";
import type { ShellParts } from "./parts";
import type { LocalProfile } from "./profile";
import type { NewProfile } from "./profiles";
import type { Preferences } from "./records";

/** The profile whose screens show. */
export function frontOf(
	profiles: LocalProfile[],
	{ frontProfileId }: Preferences,
): LocalProfile | undefined {
	return profiles.find(({ id }) => id === frontProfileId) ?? profiles[0];
}

/** Brings a profile to the front, at its chat list or at `href`. A locked app goes there once unlocked. */
export async function switchProfile(
	{ preferences, destination }: ShellParts,
	profileId: string,
	href?: string,
): Promise<void> {
	destination.set(href ? { profileId, href } : null);
	await preferences.update({ frontProfileId: profileId });
}

export async function addProfile(shell: ShellParts, settings: NewProfile): Promise<void> {
	await switchProfile(shell, await shell.profiles.add(settings));
}

/** With no profile left, the phone is as after a fresh install. */
export async function resetIfEmpty({ profiles, lock, preferences }: ShellParts): Promise<void> {
	if (profiles.get().length === 0) await Promise.all([lock.reset(), preferences.erase()]);
}

/** Erases a profile from the phone without telling its server. */
export async function forgetProfile(shell: ShellParts, id: string): Promise<void> {
	await shell.profiles.wipe(id);
	shell.tasks.detach("clearing notifications", clearTray(shell.device.notifier, id));
	await resetIfEmpty(shell);
}

/** Nothing on the phone is erased unless the server has deleted the account. */
export async function deleteProfile(shell: ShellParts, id: string): Promise<void> {
	await shell.profiles.deleteOnServer(id);
	await forgetProfile(shell, id);
}

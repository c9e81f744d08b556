import { type ServerDetails, serverUrlFrom } from "../text/server-address";
import { clearTray } from "./notifications/tray";
import type { ShellParts } from "./parts";
import type { LocalProfile } from "./profile";
import type { NewProfile } from "./profiles";
import type { Preferences } from "./records";
import { checkServer } from "./servers";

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

/** `next` is the route to open once the profile is set up. */
export type ProfileExtras = Pick<NewProfile, "label" | "color"> & { next?: string };

export async function addProfile(
	shell: ShellParts,
	{ next, ...profile }: NewProfile & ProfileExtras,
): Promise<void> {
	await switchProfile(shell, await shell.profiles.add(profile), next);
}

/** Adds a profile on a server that the user has named. */
export async function joinServer(
	shell: ShellParts,
	{ address, joinCode }: ServerDetails,
	extras?: ProfileExtras,
): Promise<void> {
	const serverUrl = serverUrlFrom(address, shell.device.allowsHttp);
	await checkServer(serverUrl, joinCode);
	await addProfile(shell, { serverUrl, joinCode, ...extras });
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

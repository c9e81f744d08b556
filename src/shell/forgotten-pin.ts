import { millisecondsInDay } from "date-fns/constants";
import { AppError, refuseInput } from "../errors";
import { distinct } from "../support/lists";
import { formatWait } from "../text/waits";
import type { ShellParts } from "./parts";
import type { LocalProfile } from "./profile";
import { forgetProfile } from "./profile-actions";
import { askAbout } from "./servers";

/** iOS keeps the keychain, and so the PIN, when the app is removed. */
export function isReinstall(profiles: LocalProfile[]): boolean {
	return profiles.every(({ trouble }) => trouble === "data_lost");
}

// Whoever holds the phone can set its clock, so the wait goes by the servers'.
async function serverTimes({ profiles }: ShellParts): Promise<number[]> {
	const urls = distinct(profiles.get().flatMap(({ settings }) => settings.serverUrl || []));
	const answers = await Promise.allSettled(urls.map(askAbout));
	const times = answers.flatMap((answer) =>
		answer.status === "fulfilled" ? answer.value.now : [],
	);
	if (times.length === 0) throw new AppError("offline");
	return times;
}

/** Starts the day's wait, which the right PIN cancels. */
export async function requestErasure(shell: ShellParts): Promise<void> {
	const eraseAt = Math.max(...(await serverTimes(shell))) + millisecondsInDay;
	await shell.lock.settings.update({ eraseAt });
}

/** Deletes every account, once the wait is over. A server that is down doesn't hold that up. */
export async function eraseWithoutPin(shell: ShellParts): Promise<void> {
	const { lock, profiles } = shell;
	const now = Math.min(...(await serverTimes(shell)));
	const left = (lock.settings.get().eraseAt ?? now + millisecondsInDay) - now;
	if (left > 0) refuseInput(`The wait ends in ${formatWait(left)}.`);

	await Promise.allSettled(profiles.get().map(({ id }) => profiles.deleteOnServer(id)));
	for (const { id } of profiles.get()) await forgetProfile(shell, id);
}

/** Needs no wait: it drops only keys that removing the app would have dropped on Android. */
export async function discardEarlierInstall(shell: ShellParts): Promise<void> {
	const profiles = shell.profiles.get();
	if (isReinstall(profiles)) for (const { id } of profiles) await forgetProfile(shell, id);
}

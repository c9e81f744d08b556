import { renewSession } from "../actions/account";
import type { Client } from "../client";
import { sessionStatus } from "../stores/connection";
import type { ShellParts } from "./parts";
import { frontOf } from "./profile-actions";

const SAME_TROUBLE_MS = 10 * 60_000;

/** Answers a 401 with Unlock, if its profile is the one in front, and with a new token. */
export function guardSession(shell: ShellParts, profileId: string, client: Client): void {
	const { lock, profiles, preferences } = shell;
	const { store, clock, tasks, timing } = client;
	let lastRefusedAt = Number.NEGATIVE_INFINITY;

	store.watchValue(sessionStatus, (status) => {
		if (status !== "expired") return;
		// A server that refuses every token must not keep the user out of the other profiles.
		const isRepeat = clock.monotonic() - lastRefusedAt < SAME_TROUBLE_MS;
		lastRefusedAt = clock.monotonic();
		const isInFront = frontOf(profiles.get(), preferences.get())?.id === profileId;
		const isExpected = isRepeat || profiles.isLeaving(profileId);
		if (isInFront && !isExpected) lock.engage();
		tasks.after(isExpected ? timing.longestRetry : 0, () => renewSession(client));
	});
}

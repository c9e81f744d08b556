import type { ProfileSettings } from "./records";

/** Whether a profile's messages go unannounced, and its calls unrung, at this local time. */
export function isQuiet({ isPaused, quietHours }: ProfileSettings, now: number): boolean {
	if (isPaused || !quietHours) return isPaused;
	const { from, until } = quietHours;
	const time = new Date(now);
	const minute = time.getHours() * 60 + time.getMinutes();
	return from < until ? from <= minute && minute < until : from <= minute || minute < until;
}

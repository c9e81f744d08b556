import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";

// Intl follows the phone's region, which decides the order of a date and the 24-hour clock.
const CLOCK = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });
const WEEKDAY = new Intl.DateTimeFormat(undefined, { weekday: "long" });
const DATE = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });
const DATE_AND_YEAR = new Intl.DateTimeFormat(undefined, {
	day: "numeric",
	month: "short",
	year: "numeric",
});
const DATE_AND_CLOCK = new Intl.DateTimeFormat(undefined, {
	day: "numeric",
	month: "short",
	hour: "numeric",
	minute: "2-digit",
});

export function dateAndTime(time: number): string {
	return DATE_AND_CLOCK.format(time);
}

export function clockTime(time: number): string {
	return CLOCK.format(time);
}

export function dayName(time: number, today: number): string {
	const daysAgo = differenceInCalendarDays(today, time);
	if (daysAgo <= 0) return "Today";
	if (daysAgo === 1) return "Yesterday";
	if (daysAgo < 7) return WEEKDAY.format(time);
	return (isSameYear(today, time) ? DATE : DATE_AND_YEAR).format(time);
}

/** The time of something that happened today, and the day of anything older. */
export function timeOrDay(time: number, today: number): string {
	return differenceInCalendarDays(today, time) <= 0 ? clockTime(time) : dayName(time, today);
}

/** A length of time, as in "0:07". */
export function minutesAndSeconds(milliseconds: number): string {
	const seconds = Math.round(milliseconds / 1000);
	return `${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, "0")}`;
}

import { secondsInDay, secondsInHour, secondsInMinute, secondsInWeek } from "date-fns/constants";

const UNITS = [
	["week", secondsInWeek],
	["day", secondsInDay],
	["hour", secondsInHour],
	["minute", secondsInMinute],
] as const;

/** A length of time in the largest unit that gives a whole number, such as "8 hours". */
export function timerName(seconds: number): string {
	const [unit, length] = UNITS.find(([, length]) => seconds % length === 0) ?? ["second", 1];
	return `${seconds / length} ${unit}${seconds === length ? "" : "s"}`;
}

/** Such as "8h". */
export function shortTimerName(seconds: number): string {
	return timerName(seconds).replace(/ (\w)\w+/, "$1");
}

import { z } from "zod";
import { id } from "./fields";
import { MAX_RECIPIENTS } from "./messages";
import { nameUpTo } from "./text";

export const MAX_GROUP_MEMBERS = MAX_RECIPIENTS + 1;
const MAX_GROUP_NAME_LENGTH = 50;

export const groupName = nameUpTo(MAX_GROUP_NAME_LENGTH);

/** One person's place in a group. Seats are always listed in the order of joining. */
export const seat = z.object({ id, role: z.enum(["admin", "member"]) });

export type Seat = z.infer<typeof seat>;

export function seatOf<S extends Seat>(seats: readonly S[], userId: string): S | undefined {
	return seats.find((each) => each.id === userId);
}

export const isAdmin = (seats: readonly Seat[], userId: string): boolean =>
	seatOf(seats, userId)?.role === "admin";

/** Those in `seats` who have no seat among `others`. */
export function absentFrom<S extends Seat>(others: readonly Seat[], seats: readonly S[]): S[] {
	return seats.filter((each) => !seatOf(others, each.id));
}

export function listOfSeats<S extends Seat>(one: z.ZodType<S, S>): z.ZodType<S[], S[]> {
	return z
		.array(one)
		.max(MAX_GROUP_MEMBERS)
		.refine((all) => new Set(all.map(({ id }) => id)).size === all.length, "Expected no one twice")
		.refine((all) => all.some(({ role }) => role === "admin"), "Expected an admin");
}

/** If the last admin goes, the longest-standing member takes over. */
export function heirOf<S extends Seat>(seats: readonly S[], userId: string): S | undefined {
	const staying = seats.filter((each) => each.id !== userId);
	return staying.some(({ role }) => role === "admin") ? undefined : staying[0];
}

export function afterDeparture<S extends Seat>(seats: readonly S[], userId: string): S[] {
	const heir = heirOf(seats, userId);
	return seats
		.filter((each) => each.id !== userId)
		.map((each) => (each === heir ? { ...each, role: "admin" } : each));
}

import { z } from "zod";
import { id } from "./fields";
import { MAX_RECIPIENTS } from "./messages";
import { nameUpTo } from "./text";

export const MAX_GROUP_MEMBERS = MAX_RECIPIENTS + 1;
export const MAX_GROUP_NAME_LENGTH = 50;

export const groupName = nameUpTo(MAX_GROUP_NAME_LENGTH);

/** One person's place in a group. Seats are always listed in the order of joining. */
export const seat = z.object({ id, role: z.enum(["admin", "member"]) });

export type Seat = z.infer<typeof seat>;

export function seatOf<S extends Seat>(seats: readonly S[], userId: string): S | undefined {
	return seats.find((each) => each.id === userId);
}

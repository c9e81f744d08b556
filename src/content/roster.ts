import { publicKey } from "@alcove/protocol/fields";
import { epoch } from "@alcove/protocol/messages";
import { groupName, listOfSeats, seat } from "@alcove/protocol/roster";
import { z } from "zod";
import { fileSecret } from "../crypto/file";
import type { Roster } from "../stores/groups";
import { settleProposal } from "../stores/proposals";
import type { Timer } from "../stores/timers";
import type { ContentType } from "./content-type";
import { timerSeconds } from "./traits";

const schema = z.object({
	type: z.literal("roster"),
	epoch,
	name: groupName,
	avatar: fileSecret.nullable(),
	members: listOfSeats(seat.extend({ publicKey })),
	/** For a newcomer, who can't read the message that set it. */
	timer: timerSeconds.nullable(),
});

export type RosterContent = z.infer<typeof schema>;

export function rosterContent(
	{ epoch, name, avatar, members }: Roster,
	timer: Timer,
): RosterContent {
	return { type: "roster", epoch, name, avatar, members, timer };
}

export const roster: ContentType<RosterContent> = {
	schema,
	label: () => ({ kind: "system" }),
	role: "instruction",
	// Whether a roster counts depends on who sent it and when, which sync/groups decides.
	async apply() {},
	onRefused(tx, { id }, { code, userIds }) {
		// The change that came first is on its way, and settles this one as overtaken.
		if (code !== "roster_outdated") settleProposal(tx, id, { code, userIds });
	},
};

import { publicKey } from "@alcove/protocol/fields";
import { epoch } from "@alcove/protocol/messages";
import { groupName, listOfSeats, seat } from "@alcove/protocol/roster";
import { z } from "zod";
import { fileSecret } from "../crypto/file";
import type { Roster } from "../stores/groups";
import { settleProposal } from "../stores/proposals";
import type { ContentType } from "./content-type";

const schema = z.object({
	type: z.literal("roster"),
	epoch,
	name: groupName,
	avatar: fileSecret.nullable(),
	members: listOfSeats(seat.extend({ publicKey })),
});

type RosterContent = z.infer<typeof schema>;

export function rosterContent({ epoch, name, avatar, members }: Roster): RosterContent {
	return { type: "roster", epoch, name, avatar, members };
}

export const roster: ContentType<RosterContent> = {
	schema,
	label: () => ({ kind: "system" }),
	role: "instruction",
	// Whether a roster counts depends on who sent it and when, which sync/groups decides.
	async apply() {},
	onRefused(tx, { id }, reason) {
		// The change that came first is on its way, and settles this one as overtaken.
		if (reason !== "roster_outdated") settleProposal(tx, id, reason);
	},
};

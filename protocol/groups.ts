import { z } from "zod";
import type { Endpoint } from "./contract";
import { bytesUpTo, id, nothing, stamp } from "./fields";
import { epoch, sealedMessage } from "./messages";
import { MAX_AVATAR_BYTES } from "./profiles";
import { listOfSeats, MAX_GROUP_MEMBERS, seat } from "./roster";

/** Random (version 4) UUIDs only, so that no group can take the derived id of a direct chat. */
export const isGroupId = (conversationId: string): boolean => conversationId[14] === "4";

const groupId = id.refine(isGroupId, "Expected a random UUID");

// The largest picture needs no padding, so sealing adds only the tag.
const sealedAvatar = bytesUpTo(MAX_AVATAR_BYTES + 16);

/** What the server is told of a roster. A null avatar removes it; a missing one leaves it. */
const rosterLabel = z.object({ seats: listOfSeats(seat), avatar: sealedAvatar.nullish() });

export type RosterLabel = z.infer<typeof rosterLabel>;

const rosterMessage = sealedMessage.extend({ conversationId: groupId, epoch, roster: rosterLabel });

export type RosterMessage = z.infer<typeof rosterMessage>;

/**
 * Creates or changes a group, and stores the sealed roster with the change. `epoch` is the one that
 * the change builds on, and there is an envelope for every other member, before or after.
 */
export const postRoster = {
	method: "POST",
	path: "/groups/rosters",
	body: rosterMessage,
	response: z.object({ stamp }),
} satisfies Endpoint;

const aboutGroup = { params: z.object({ groupId }) };

/** Safe to repeat: someone who isn't a member is told so again, in their mailbox. */
export const dropOwnSeat = {
	method: "DELETE",
	path: "/groups/:groupId/me",
	...aboutGroup,
	response: nothing,
} satisfies Endpoint;

/** Asks the group's admins for a copy of the roster. For a non-member, it is `dropOwnSeat`. */
export const requestRoster = {
	method: "POST",
	path: "/groups/:groupId/roster-requests",
	...aboutGroup,
	response: nothing,
} satisfies Endpoint;

/** For current members only. */
export const groupAvatar = {
	method: "GET",
	path: "/groups/:groupId/avatar",
	...aboutGroup,
	response: z.object({ sealed: sealedAvatar }),
} satisfies Endpoint;

/** For a device that has kept its keys but lost its data. */
export const listGroups = {
	method: "GET",
	path: "/groups",
	response: z.object({ groupIds: z.array(groupId) }),
} satisfies Endpoint;

/** The group has reached this epoch. A device that is behind has missed a roster. */
const epochReached = z.object({
	type: z.literal("epoch_reached"),
	groupId,
	epoch,
	/** The members whose profiles this mailbox's owner may lack. */
	newcomerIds: z.array(id).max(MAX_GROUP_MEMBERS),
});

/** Tells a roster's author where it falls among their mail, even if the reply to it was lost. */
const rosterStored = z.object({ type: z.literal("roster_stored"), groupId, messageId: id, stamp });

const memberLeft = z.object({ type: z.literal("member_left"), groupId, userId: id, epoch, stamp });

export type Departure = z.infer<typeof memberLeft>;

const rosterWanted = z.object({ type: z.literal("roster_wanted"), groupId, userId: id });

export const groupNews = [epochReached, rosterStored, memberLeft, rosterWanted] as const;

export type GroupNews = z.infer<(typeof groupNews)[number]>;

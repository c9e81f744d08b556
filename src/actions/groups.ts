import { dropOwnSeat, type RosterLabel } from "@alcove/protocol/groups";
import { MAX_AVATAR_BYTES } from "@alcove/protocol/profiles";
import { absentFrom, groupName, isAdmin, MAX_GROUP_MEMBERS } from "@alcove/protocol/roster";
import { fromBase64, toBase64 } from "../crypto/bytes";
import { sealFile } from "../crypto/file";
import { AppError, checkInput, refuseInput } from "../errors";
import type { Reader } from "../stores/engine/definitions";
import { type GroupMember, groups, type Roster, withTrustedKey } from "../stores/groups";
import { hasLeft } from "../stores/participants";
import { nameOf, people } from "../stores/people";
import { distinct } from "../support/lists";
import { cannotAdd, changeRoster } from "../sync/groups/propose";
import type { ActionContext } from "./context";

function asNewcomer(reader: Reader, userId: string): GroupMember {
	const person = reader.get(people, userId);
	if (!person?.profile) throw cannotAdd(reader, [userId]);
	if (person.changedKey) {
		const message = `The safety number with ${nameOf(person)} changed. Accept it before adding them.`;
		refuseInput(message);
	}
	return { id: userId, role: "member", publicKey: person.publicKey };
}

function withNewcomers(reader: Reader, members: GroupMember[], userIds: string[]): GroupMember[] {
	const picked = distinct(userIds).map((userId) => asNewcomer(reader, userId));
	const all = [...members, ...absentFrom(members, picked)];
	if (all.length > MAX_GROUP_MEMBERS) throw new AppError("group_full");
	return all;
}

/** Resolves once the server has the change and this device shows it. */
function amend(
	context: ActionContext,
	groupId: string,
	change: (roster: Roster, reader: Reader) => Partial<Roster>,
	avatar?: RosterLabel["avatar"],
): Promise<void> {
	function plan(reader: Reader): Roster | undefined {
		const group = reader.get(groups, groupId);
		if (!group || hasLeft(reader, groupId)) throw new AppError("not_a_member");
		if (!isAdmin(group.members, context.identity.id)) throw new AppError("not_an_admin");
		const changed = { ...group, ...change(group, reader) };
		if (JSON.stringify(changed) === JSON.stringify(group)) return undefined;
		const members = changed.members.map((each) => withTrustedKey(context.identity, reader, each));
		return { ...changed, members, epoch: group.epoch + 1 };
	}
	return changeRoster(context, groupId, plan, avatar);
}

interface NewGroup {
	/** From `newId`. Trying again under the same id can't make a second group. */
	id: string;
	name: string;
	/** In the order picked, which is their order of standing. */
	memberIds: string[];
}

export async function createGroup(context: ActionContext, wanted: NewGroup): Promise<void> {
	const name = checkInput(groupName, wanted.name);
	if (wanted.memberIds.length === 0) {
		refuseInput("Pick at least one contact.");
	}
	const { id, publicKey } = context.identity;
	await changeRoster(context, wanted.id, (tx) => {
		if (tx.get(groups, wanted.id)) return undefined;
		const members = withNewcomers(tx, [{ id, role: "admin", publicKey }], wanted.memberIds);
		return { epoch: 1, name, avatar: null, members };
	});
}

export async function renameGroup(
	context: ActionContext,
	groupId: string,
	typed: string,
): Promise<void> {
	const name = checkInput(groupName, typed);
	await amend(context, groupId, () => ({ name }));
}

/** Takes a JPEG in base64. Null removes the picture. */
export async function setGroupAvatar(
	context: ActionContext,
	groupId: string,
	jpeg: string | null,
): Promise<void> {
	if (jpeg === null) return amend(context, groupId, () => ({ avatar: null }), null);
	const { sodium } = context;
	const picture = fromBase64(sodium, jpeg);
	if (picture.length > MAX_AVATAR_BYTES) throw new AppError("too_large");
	const { secret, sealed } = sealFile(sodium, picture);
	await amend(context, groupId, () => ({ avatar: secret }), toBase64(sodium, sealed));
}

/** Adds all of them or none. */
export function addMembers(
	context: ActionContext,
	groupId: string,
	userIds: string[],
): Promise<void> {
	return amend(context, groupId, ({ members }, reader) => ({
		members: withNewcomers(reader, members, userIds),
	}));
}

export function removeMember(
	context: ActionContext,
	groupId: string,
	userId: string,
): Promise<void> {
	return amend(context, groupId, ({ members }) => ({
		members: members.filter(({ id }) => id !== userId),
	}));
}

export function promoteMember(
	context: ActionContext,
	groupId: string,
	userId: string,
): Promise<void> {
	return amend(context, groupId, ({ members }) => ({
		members: members.map((each) => (each.id === userId ? { ...each, role: "admin" } : each)),
	}));
}

/** The chat turns read-only once the mail from before the departure has been taken in. */
export async function leaveGroup({ store, rest }: ActionContext, groupId: string): Promise<void> {
	await store.transact((tx) => tx.patch(groups, groupId, { isReleased: true }));
	await rest(dropOwnSeat, { params: { groupId } });
}

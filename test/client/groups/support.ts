import { createGroup } from "@/src/actions/groups";
import { wordingOf } from "@/src/content/wording";
import { type Group, groups } from "@/src/stores/groups";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import type { setUpWorld } from "@/test/harness/world";

type World = ReturnType<typeof setUpWorld>;

export const INVITED = "added you. You can’t see messages from before you joined.";

export function groupOf(member: Member, groupId: string): Group {
	const group = member.client.store.get(groups, groupId);
	if (!group) throw new Error("This device has no such group");
	return group;
}

/** Resolves once everyone has the group. */
export async function found(admin: Member, others: Member[], name = "Crew"): Promise<string> {
	for (const other of others) await admin.add(other);
	const id = admin.client.newId();
	await createGroup(admin.client, { id, name, memberIds: others.map((other) => other.id) });
	await eventually(() => others.map((other) => groupOf(other, id)));
	return id;
}

/**
 * Ava's new group with Ben and Cy. Dee is Ava's contact, and outside it. A test that changes the
 * people themselves gets its own, by passing `world.join`.
 */
export async function crew(world: World, join = world.regular) {
	const [ava, ben, cy, dee] = await Promise.all([
		join("Ava"),
		join("Ben"),
		join("Cy"),
		join("Dee"),
	]);
	await ava.add(dee);
	return { ava, ben, cy, dee, group: await found(ava, [ben, cy]) };
}

/** What people wrote and the server took, without the lines about changes. */
async function postsOf(member: Member, groupId: string): Promise<string[]> {
	const history = await member.history(groupId);
	return history
		.filter(({ body, unsent }) => body.type !== "notice" && !unsent)
		.map((message) => wordingOf(message, member.client.store));
}

export function expectPosts(member: Member, groupId: string, texts: string[]): Promise<void> {
	return eventually(async () => expect(await postsOf(member, groupId)).toEqual(texts));
}

export function expectLastLines(member: Member, groupId: string, lines: string[]): Promise<void> {
	return eventually(async () =>
		expect((await member.texts(groupId)).slice(-lines.length)).toEqual(lines),
	);
}

export function expectRoster(
	viewer: Member,
	groupId: string,
	members: Member[],
	admins: Member[],
): Promise<void> {
	const seats = members.map((each) => ({
		id: each.id,
		role: admins.includes(each) ? "admin" : "member",
	}));
	return eventually(() => expect(groupOf(viewer, groupId).members).toMatchObject(seats));
}

export async function recipientsOf({ server }: World, messageId: string): Promise<string[]> {
	const rows = await server.query(
		"select unnest(recipient_ids) as id from messages where id = $1",
		[messageId],
	);
	return rows.map((row) => row.id);
}

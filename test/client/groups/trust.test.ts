import { dropOwnSeat } from "@alcove/protocol/groups";
import { refreshPerson } from "@/src/actions/contacts";
import { addMembers, removeMember, renameGroup } from "@/src/actions/groups";
import { acceptChangedKey } from "@/src/actions/safety";
import { chats } from "@/src/stores/chats";
import type { GroupMember, Roster } from "@/src/stores/groups";
import { hasLeft } from "@/src/stores/participants";
import { changeRoster } from "@/src/sync/groups/propose";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { asSeenBy, replaceKey } from "@/test/harness/people";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";
import {
	crew,
	expectLastLines,
	expectPosts,
	expectRoster,
	groupOf,
	INVITED,
	recipientsOf,
} from "./support";

const world = setUpWorld();

function asAdmin({ client: { identity } }: Member): GroupMember {
	return { id: identity.id, role: "admin", publicKey: identity.publicKey };
}

/** What an operator could do by hand. */
async function seatInDatabase(groupId: string, member: Member): Promise<void> {
	await world.server.query(
		`insert into memberships (conversation_id, user_id, role) values ($1, $2, 'admin')
		on conflict (conversation_id, user_id) do update set role = 'admin'`,
		[groupId, member.id],
	);
}

/** Skips the app's own check of who may change a group. */
function publish(author: Member, groupId: string, roster: Roster): Promise<void> {
	return changeRoster(author.client, groupId, () => roster);
}

/** Mail keeps its order, so whatever was sent before this has been taken in. */
async function flush(from: Member, to: Member): Promise<void> {
	const chat = await from.add(to);
	await from.say(chat, "flush");
	await expectLastLines(to, chat, ["flush"]);
}

test("a member row put straight into the database gets no envelope, and stops nothing", async () => {
	const { ava, ben, cy, dee, group } = await crew(world);
	await seatInDatabase(group, dee);
	const secret = await ben.say(group, "secret");
	await expectPosts(cy, group, ["secret"]);
	expect(await recipientsOf(world, secret.id)).toEqual([ava.id, cy.id]);

	await renameGroup(ava.client, group, "Still ours");
	const { query } = world.server;
	expect(await query("select from memberships where user_id = $1", [dee.id])).toEqual([]);
	const envelopes = "select from mailbox_entries where user_id = $1 and envelope is not null";
	expect(await query(envelopes, [dee.id])).toEqual([]);
	expect(dee.client.store.get(chats, group)).toBeUndefined();
});

test("a roster counts only from an admin of the one before, whatever the server says", async () => {
	const { ava, ben, cy, dee, group } = await crew(world);
	const real = groupOf(ben, group);
	await seatInDatabase(group, cy);
	await publish(cy, group, { ...real, epoch: 2, members: [ava, ben, cy, dee].map(asAdmin) });
	await eventually(() => groupOf(dee, group));
	await dee.say(group, "let me in");
	await expectTicks(dee, group, ["delivered"]);

	await expectTexts(ben, group, ["Ava created the group “Crew”"]);
	expect(groupOf(ben, group)).toEqual(real);
});

test("someone whom only the server put out can't be invited to a roster of its own", async () => {
	const { ben, dee, group } = await crew(world);
	await ben.client.rest(dropOwnSeat, { params: { groupId: group } });
	await expectLastLines(ben, group, ["You are no longer in this group"]);

	await seatInDatabase(group, dee);
	await dee.add(ben);
	await publish(dee, group, { ...groupOf(ben, group), epoch: 3, members: [dee, ben].map(asAdmin) });
	await flush(dee, ben);
	expect(hasLeft(ben.client.store, group)).toBe(true);
});

test("one member's text isn't shown as another's, under either one's key", async () => {
	const { ava, ben, cy, group } = await crew(world, world.join);
	await ben.goOffline();
	const forged = [await cy.say(group, "I resign"), await cy.say(group, "Really")];
	await expectTicks(cy, group, ["sent", "sent"]);
	for (const [index, { client }] of [ava, cy].entries()) {
		await world.server.query("update messages set sender_id = $2, sender_key = $3 where id = $1", [
			forged[index]?.id,
			ava.id,
			client.identity.publicKey,
		]);
	}
	await ben.goOnline();
	await expectPosts(ben, group, Array(2).fill("This message couldn’t be opened"));
});

test("a member's changed key holds messages to the group, but not that member's removal", async () => {
	const { ava, ben, cy, dee, group } = await crew(world, world.join);
	await world.server.query("update users set public_key = $2 where id = $1", [
		cy.id,
		dee.client.identity.publicKey,
	]);
	for (const each of [ava, ben]) await refreshPerson(each.client, cy.id);
	await expectLastLines(ben, group, ["Safety number changed"]);
	expect(ben.client.store.ids(chats)).toEqual([group]);

	const held = await ava.say(group, "held");
	await flush(ava, ben);
	expect(await ava.ticks(group)).toEqual(["sending"]);
	await removeMember(ava.client, group, cy.id);
	await expectRoster(ben, group, [ava, ben], [ava]);
	await expectPosts(ben, group, ["held"]);
	expect(await recipientsOf(world, held.id)).toEqual([ben.id]);
});

test("an admin's new key counts once it is accepted, and is the one that newcomers are given", async () => {
	const { ava, ben, cy, dee, group } = await crew(world, world.join);
	await replaceKey(world.server, ava);
	await refreshPerson(ben.client, ava.id);
	await acceptChangedKey(ben.client, asSeenBy(ben, ava));
	await addMembers(ava.client, group, [dee.id]);

	await expectRoster(ben, group, [ava, ben, cy, dee], [ava]);
	await expectTexts(dee, group, [`Ava ${INVITED}`]);
	await expectLastLines(cy, group, ["Safety number changed"]);
	await expectRoster(cy, group, [ava, ben, cy], [ava]);
});

import { setTimer } from "@/src/actions/disappearing";
import { recoverAccount } from "@/src/actions/enrolment";
import { addMembers, leaveGroup, removeMember, renameGroup } from "@/src/actions/groups";
import { editMessage } from "@/src/actions/messages";
import { timerOf } from "@/src/stores/timers";
import { copiesIn } from "@/src/sync/resends/copies";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { expectTicks, setUpWorld } from "@/test/harness/world";
import { loseSessions } from "../ratchet/support/keys";
import {
	crew,
	expectLastLines,
	expectPosts,
	expectRoster,
	found,
	groupOf,
	recipientsOf,
} from "./support";

const world = setUpWorld();

async function reinstall(member: Member): Promise<void> {
	await member.client.close();
	await member.phone.disk.clear();
	await recoverAccount(member.phone.ports);
	await member.restart();
}

/** Returns what takes the server's groups and mail back to this moment. */
async function backUp(): Promise<() => Promise<void>> {
	const { query, restart } = world.server;
	const tables = ["conversations", "memberships", "mailboxes", "messages", "mailbox_entries"];
	const forEach = (statement: (table: string) => string) => tables.map(statement).join(";");
	const copy = forEach((t) => `create table old_${t} as table ${t}`);
	await query(`begin isolation level repeatable read; ${copy}; commit`);
	return () =>
		restart(async () => {
			await query(`truncate generations, ${tables} cascade`);
			await query(forEach((t) => `insert into ${t} table old_${t}; drop table old_${t}`));
		});
}

test("a member who missed a roster asks for it, and neither sends nor loses anything meanwhile", async () => {
	const { ava, ben, cy, dee, group } = await crew(world);
	await ben.goOffline();
	await removeMember(ava.client, group, cy.id);
	await addMembers(ava.client, group, [dee.id]);
	await ava.goOffline();
	await world.server.query(
		`update mailbox_entries set message_id = null, envelope = null, news = '{"type":"erased"}'
		where user_id = $1 and message_id is not null`,
		[ben.id],
	);
	await eventually(() => groupOf(dee, group));
	await dee.say(group, "from a newcomer");
	await expectTicks(dee, group, ["sent"]);

	const waiting = await ben.say(group, "from behind");
	await ben.goOnline();
	await ava.goOnline();
	await expectPosts(ben, group, ["from a newcomer", "from behind"]);
	expect(await ben.texts(group)).toEqual(
		expect.arrayContaining(["An admin added Dee", "An admin removed Cy"]),
	);
	expect(await recipientsOf(world, waiting.id)).toEqual([ava.id, dee.id]);
});

test("rosters that didn't open are resent, and vouch for someone who came and went meanwhile", async () => {
	const { ava, ben, cy, dee, group } = await crew(world);
	await ben.say(group, "hello");
	await expectPosts(ava, group, ["hello"]);
	await ben.goOffline();
	await loseSessions(ben, ava);
	await addMembers(ava.client, group, [dee.id]);
	await eventually(() => groupOf(dee, group));
	await dee.say(group, "passing through");
	await expectTicks(dee, group, ["sent"]);
	await removeMember(ava.client, group, dee.id);

	await ben.goOnline();
	await expectLastLines(ben, group, [
		"An admin added Dee",
		"passing through",
		"An admin removed Dee",
	]);
	await ben.say(group, "back");
	await expectPosts(cy, group, ["hello", "passing through", "back"]);
});

test("someone who leaves keeps no copies for resends", async () => {
	const { ben, cy, group } = await crew(world);
	const copies = () => ben.client.store.transact((tx) => copiesIn(tx, group));
	await cy.goOffline();
	await ben.say(group, "bye");
	await expectTicks(ben, group, ["sent"]);
	expect(await copies()).toHaveLength(1);
	await leaveGroup(ben.client, group);
	await expectLastLines(ben, group, ["You left"]);
	expect(await copies()).toEqual([]);
});

test("the only admin gets the group and its timer back after a reinstall", async () => {
	const { ava, ben, cy, group } = await crew(world, world.join);
	await setTimer(ben.client, group, 3600);
	await ben.say(group, "hello");
	await expectTicks(ben, group, ["delivered"]);
	await reinstall(ava);
	await expectRoster(ava, group, [ava, ben, cy], [ava]);
	expect(await ava.texts(group)).toContain(
		"Ben sent this group to your phone, without its earlier messages.",
	);
	expect(timerOf(ava.client.store, group)).toBe(3600);
	await renameGroup(ava.client, group, "Back");
	await expectLastLines(cy, group, ["Ava renamed the group to “Back”"]);
	await cy.say(group, "welcome");
	await expectLastLines(ava, group, ["welcome"]);
});

test("a restored server is brought up to date, and a newcomer still reads nothing older", async () => {
	const { ava, ben, cy, dee, group } = await crew(world, world.join);
	const restore = await backUp();
	const later = await found(ava, [dee], "Later");
	await ben.goOffline();
	const early = await ava.say(group, "before Dee");
	await removeMember(ava.client, group, cy.id);
	await addMembers(ava.client, group, [dee.id]);
	await eventually(() => groupOf(dee, group));
	await restore();
	await ben.goOnline();

	for (const id of [group, later]) await ava.say(id, "after");
	await expectPosts(ben, group, ["before Dee", "after"]);
	for (const id of [group, later]) await expectPosts(dee, id, ["after"]);
	await expectRoster(ben, group, [ava, ben, dee], [ava]);
	expect(await world.server.query("select from memberships where user_id = $1", [cy.id])).toEqual(
		[],
	);

	await editMessage(ava.client, early, "still before Dee");
	await expectPosts(ben, group, ["still before Dee", "after"]);
	const [editId = ""] = (await ava.message(early)).ownEditIds ?? [];
	expect(await recipientsOf(world, editId)).toEqual([ben.id]);
});

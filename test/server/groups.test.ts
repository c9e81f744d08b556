import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { eraseAccount } from "@alcove/protocol/accounts";
import { putBlock, putReach } from "@alcove/protocol/contacts";
import { directConversationId } from "@alcove/protocol/conversations";
import {
	dropOwnSeat,
	groupAvatar,
	listGroups,
	postRoster,
	type RosterMessage,
} from "@alcove/protocol/groups";
import { receiptRead } from "@alcove/protocol/messages";
import { noise, type Person, serverForThisFile } from "./support/people";
import { rosterOf, toGroup } from "./support/scene";

const world = serverForThisFile();

const post = (author: Person, body: RosterMessage) => author.call(postRoster, { body });

function expectRefusal(attempt: Promise<unknown>, code: string): Promise<void> {
	return expect(attempt).rejects.toMatchObject({ code });
}

/** Ava's group with Ben, at epoch 1. */
async function setUp() {
	const [ava, ben, cy] = await Promise.all([world.person(), world.person(), world.person()]);
	const groupId = randomUUID();
	const first = rosterOf(ava, [ben], groupId, 0);
	return { ava, ben, cy, groupId, first, answer: await post(ava, first) };
}

test("only an admin changes a group, and only from its present epoch", async () => {
	const { ava, ben, cy, groupId } = await setUp();
	await expectRefusal(post(ben, rosterOf(ben, [ava], groupId, 1)), "not_an_admin");
	await expectRefusal(post(cy, rosterOf(cy, [ava], groupId, 9)), "not_a_member");
	await expectRefusal(post(ava, rosterOf(ava, [cy], groupId, 0)), "roster_outdated");
	const untold = { ...rosterOf(ava, [ben, cy], groupId, 1), envelopes: [] };
	await expectRefusal(post(ava, untold), "invalid_request");
	expect(await cy.mailbox()).toEqual([]);
	expect(await ben.call(listGroups, {})).toEqual({ groupIds: [groupId] });
});

test("a group can't take a direct chat's id, nor a fifty-first member", async () => {
	const { ava, ben, cy, groupId } = await setUp();
	const taken = directConversationId(ben.id, cy.id);
	await expectRefusal(post(ava, rosterOf(ava, [ben], taken, 0)), "invalid_request");
	const crowd = Array.from({ length: 50 }, () => ({ ...ben, id: randomUUID() }));
	await expectRefusal(post(ava, rosterOf(ava, crowd, groupId, 1)), "invalid_request");
});

test("a refused add says who, in one way for a block, only contacts and a deleted account", async () => {
	const { ava, ben, cy, groupId } = await setUp();
	const [blocker, recluse, leaver] = await Promise.all([
		world.person(),
		world.person(),
		world.person(),
	]);
	await blocker.call(putBlock, { params: { userId: ava.id } });
	await recluse.call(putReach, { body: { contactsOnly: true } });
	await leaver.call(eraseAccount, {});
	const attempt = post(ava, rosterOf(ava, [ben, blocker, cy, recluse, leaver], groupId, 1));
	const userIds = [blocker.id, recluse.id, leaver.id];
	const error = { code: "cannot_deliver", message: "Cannot deliver", userIds };
	await expect(attempt).rejects.toMatchObject({ text: JSON.stringify({ error }) });
	expect(await cy.mailbox()).toEqual([]);
});

test("of many changes to one epoch exactly one is stored", async () => {
	const { ava, ben, cy, groupId } = await setUp();
	const tries = Array.from({ length: 8 }, () => post(ava, rosterOf(ava, [ben, cy], groupId, 1)));
	const outcomes = await Promise.allSettled(tries);
	expect(outcomes.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
});

test("a repeated roster gets its first answer, undoes nothing, and can't be deleted", async () => {
	const { ava, ben, groupId, first, answer } = await setUp();
	const deletion = { ...toGroup(ava, [ben], groupId, 1), retracts: first.id };
	await expectRefusal(ava.send(deletion), "invalid_request");
	await ben.call(dropOwnSeat, { params: { groupId } });
	expect(await post(ava, first)).toEqual(answer);
	expect(await ben.call(listGroups, {})).toEqual({ groupIds: [] });
});

test("a send needs the present epoch, and reaches members only", async () => {
	const { ava, ben, cy, groupId } = await setUp();
	await expectRefusal(ben.send(toGroup(ben, [ava], groupId, 0)), "stale_epoch");
	await expectRefusal(ben.send(toGroup(ben, [ava, cy], groupId, 1)), "invalid_request");
	await expectRefusal(ben.send(toGroup(ben, [ava, ava], groupId, 1)), "invalid_request");
	await expectRefusal(cy.send(toGroup(cy, [ava], groupId, 1)), "not_a_member");
	expect(await cy.mailbox()).toEqual([]);
});

test("the avatar is served to current members, and a refused one isn't kept", async () => {
	const { ava, ben, cy, groupId } = await setUp();
	const [avatar, input] = [noise(1040), { params: { groupId } }];
	const withAvatar = (body: RosterMessage) => ({ ...body, roster: { ...body.roster, avatar } });
	const blobsBefore = await readdir(world.server.blobDirectory);
	await expectRefusal(post(ben, withAvatar(rosterOf(ben, [ava], groupId, 1))), "not_an_admin");
	expect(await readdir(world.server.blobDirectory)).toEqual(blobsBefore);

	await post(ava, withAvatar(rosterOf(ava, [ben], groupId, 1)));
	expect(await ben.call(groupAvatar, input)).toEqual({ sealed: avatar });
	await ben.call(dropOwnSeat, input);
	for (const each of [ben, cy]) await expectRefusal(each.call(groupAvatar, input), "not_a_member");
});

test("a message brings its author two receipts from each member, and nobody else any", async () => {
	const { ava, ben, cy, groupId } = await setUp();
	await post(ava, rosterOf(ava, [ben, cy], groupId, 1));
	const { stamp } = await ava.send(toGroup(ava, [ben, cy], groupId, 2));
	for (const reader of [ben, cy]) {
		await reader.confirmAll();
		await reader.emit(receiptRead, { conversationId: groupId, upTo: stamp, authorIds: [ava.id] });
	}
	const mailboxes = await Promise.all([ava, ben, cy].map((person) => person.mailbox()));
	const receipts = mailboxes.map((entries) => entries.filter(({ type }) => type === "receipt"));
	expect(receipts.map(({ length }) => length)).toEqual([4, 0, 0]);
});

import { formatSecureId } from "@alcove/protocol/secure-id";
import { saveProfile } from "@/src/actions/account";
import { markRead } from "@/src/actions/chats";
import { setBlocked } from "@/src/actions/contacts";
import { setTimer } from "@/src/actions/disappearing";
import { addMembers, leaveGroup, removeMember } from "@/src/actions/groups";
import { editMessage } from "@/src/actions/messages";
import { typists } from "@/src/stores/chats";
import { groups } from "@/src/stores/groups";
import { memberTicks, recipientsAt } from "@/src/stores/member-ticks";
import type { MessageRef } from "@/src/stores/messages";
import { distinctNameOf } from "@/src/stores/namesakes";
import { timerOf } from "@/src/stores/timers";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";
import { crew, expectPosts, expectRoster, found, INVITED, recipientsOf } from "./support";

const world = setUpWorld();

async function read(reader: Member, groupId: string): Promise<void> {
	await eventually(() => expect(reader.chat(groupId).unread).toBeGreaterThan(0));
	await markRead(reader.client, groupId);
}

function expectReceipts(
	author: Member,
	ref: MessageRef,
	expected: Partial<Record<"read" | "delivered" | "sent", Member[]>>,
): Promise<void> {
	return eventually(async () => {
		const byMember = author.client.store.get(memberTicks, ref.conversationId) ?? {};
		for (const status of ["read", "delivered", "sent"] as const) {
			expect(recipientsAt(byMember, await author.message(ref), status)).toEqual(
				expected[status]?.map(({ id }) => id) ?? [],
			);
		}
	});
}

test("a tick advances when every recipient who is still there has got that far", async () => {
	const { ava, ben, cy, dee, group } = await crew(world);
	await cy.goOffline();
	const first = await ava.say(group, "1");
	await read(ben, group);
	await expectReceipts(ava, first, { read: [ben], sent: [cy] });
	expect(await ava.ticks(group)).toEqual(["sent"]);

	await dee.goOffline();
	await addMembers(ava.client, group, [dee.id]);
	await cy.goOnline();
	await expectTicks(ava, group, ["delivered"]);
	await expectReceipts(ava, first, { read: [ben], delivered: [cy] });

	const second = await ava.say(group, "2");
	await read(ben, group);
	await leaveGroup(cy.client, group);
	await expectReceipts(ava, second, { read: [ben], sent: [dee] });
	expect(await ava.ticks(group)).toEqual(["read", "sent"]);
});

test("a message that no recipient got stays unticked when others take their place", async () => {
	const { ava, ben, dee } = await crew(world);
	const group = await found(ava, [ben]);
	await ben.goOffline();
	await ava.say(group, "hello");
	await removeMember(ava.client, group, ben.id);
	await dee.goOffline();
	await addMembers(ava.client, group, [dee.id]);
	expect(await ava.ticks(group)).toEqual(["sent"]);
});

test("a message queued offline goes to those who are members when it is sent", async () => {
	const { ava, ben, cy, dee, group } = await crew(world);
	await ben.goOffline();
	const queued = await ben.say(group, "queued");
	await removeMember(ava.client, group, cy.id);
	await addMembers(ava.client, group, [dee.id]);
	await ben.goOnline();

	await expectTexts(dee, group, [`Ava ${INVITED}`, "queued"]);
	await expectTicks(ben, group, ["delivered"]);
	expect(await recipientsOf(world, queued.id)).toEqual([ava.id, dee.id]);
	ben.client.typing.report(group, true);
	await eventually(() => expect(dee.client.store.get(typists, group)).toEqual([ben.id]));
	expect(cy.client.store.get(typists, group)).toBeUndefined();
	await expectTexts(cy, group, ["Ava created the group “Crew”", "Ava removed you"]);
});

test("a newcomer has the group's timer from the first moment, also on coming back", async () => {
	const { ava, ben, cy, dee, group } = await crew(world);
	for (const seconds of [3600, null]) {
		await setTimer(ava.client, group, seconds);
		await addMembers(ava.client, group, [dee.id]);
		await expectRoster(dee, group, [ava, ben, cy, dee], [ava]);
		expect(timerOf(dee.client.store, group)).toBe(seconds);
		await removeMember(ava.client, group, dee.id);
		await expectRoster(dee, group, [ava, ben, cy], [ava]);
	}
});

test("an edit isn't sealed for a newcomer, even if its message still looked unsent", async () => {
	const { ava, ben, cy, dee, group } = await crew(world);
	const early = await ben.say(group, "draft 1");
	await expectTicks(ben, group, ["delivered"]);
	ben.phone.cable.stall("down");
	const unacknowledged = await ben.say(group, "draft 2");
	await expectPosts(ava, group, ["draft 1", "draft 2"]);
	await addMembers(ava.client, group, [dee.id]);
	await editMessage(ben.client, unacknowledged, "final 2");
	ben.phone.cable.mend();
	await expectRoster(ben, group, [ava, ben, cy, dee], [ava]);
	await editMessage(ben.client, early, "final 1");

	await expectPosts(cy, group, ["final 1", "final 2"]);
	for (const edited of [early, unacknowledged]) {
		const [editId = ""] = (await ben.message(edited)).ownEditIds ?? [];
		expect(await recipientsOf(world, editId)).toEqual([ava.id, cy.id]);
	}
});

test("someone blocked can't add the blocker, and in a shared group only their posts are hidden", async () => {
	const { ava, ben, cy, dee, group } = await crew(world, world.join);
	await setBlocked(ben.client, ava.id, true);
	const refusal = "Cannot deliver to Ben. Leave them out and try again.";
	await expect(found(ava, [cy, ben], "New")).rejects.toThrow(refusal);
	const other = await found(ava, [dee], "Other");
	await expect(addMembers(ava.client, other, [cy.id, ben.id])).rejects.toThrow(refusal);
	await expectRoster(ava, other, [ava, dee], [ava]);

	await ava.say(group, "hello");
	await expectTicks(ava, group, ["delivered"]);
	await leaveGroup(ava.client, group);
	await expectPosts(cy, group, ["hello"]);
	await expectTexts(ben, group, [
		"Ava created the group “Crew”",
		"Ava left",
		"You became the admin",
	]);
	for (const each of [ben, cy]) expect(each.client.store.ids(groups)).toEqual([group]);
});

test("someone who takes another's name is shown with their Secure ID", async () => {
	const { ava, ben, cy } = await crew(world, world.join);
	await saveProfile(cy.client, { displayName: "Ava" });
	const group = await found(cy, [ben], "Ava");
	await expectTexts(ben, group, [`Ava (${formatSecureId(cy.secureId)}) created the group “Ava”`]);
	expect(distinctNameOf(ben.client.store, ava.id)).toBe(`Ava (${formatSecureId(ava.secureId)})`);
	await eventually(() => expect(distinctNameOf(ava.client.store, cy.id)).toContain("("));
});

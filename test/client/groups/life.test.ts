import { randomBytes } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { MAX_AVATAR_BYTES } from "@alcove/protocol/profiles";
import { sendFile } from "@/src/actions/attachments";
import { loadAvatar } from "@/src/actions/avatars";
import { deleteAccount } from "@/src/actions/enrolment";
import {
	addMembers,
	createGroup,
	leaveGroup,
	promoteMember,
	removeMember,
	renameGroup,
	setGroupAvatar,
} from "@/src/actions/groups";
import { avatarUris } from "@/src/stores/avatars";
import { avatarKeyOf, groups } from "@/src/stores/groups";
import { fakePlainFiles } from "@/test/fakes/plain-files";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";
import {
	crew,
	expectLastLines,
	expectPosts,
	expectRoster,
	found,
	groupOf,
	INVITED,
} from "./support";

const world = setUpWorld();

async function storedBlobs(): Promise<Buffer[]> {
	const entries = await readdir(world.server.blobDirectory, {
		recursive: true,
		withFileTypes: true,
	});
	const files = entries.filter((entry) => entry.isFile() && !entry.name.startsWith("deleted."));
	return Promise.all(files.map((file) => readFile(join(file.parentPath, file.name))));
}

function expectAvatar(member: Member, groupId: string, jpeg: string): Promise<void> {
	return eventually(async () => {
		const key = avatarKeyOf(groupOf(member, groupId)) ?? "";
		await loadAvatar(member.client, key);
		expect(member.client.store.get(avatarUris, key)).toBe(`data:image/jpeg;base64,${jpeg}`);
	});
}

test("each member sees every change, and only the messages from while they belonged", async () => {
	const { ava, ben, cy, dee, group } = await crew(world);
	await cy.say(group, "before");
	await expectPosts(ava, group, ["before"]);
	await addMembers(ava.client, group, [dee.id]);
	await promoteMember(ava.client, group, ben.id);
	await eventually(() => renameGroup(ben.client, group, "  Night   shift "));
	await removeMember(ben.client, group, cy.id);
	await eventually(() => groupOf(dee, group));
	await dee.say(group, "after");

	const renamed = "renamed the group to “Night shift”";
	const shared = ["Ava made Ben an admin", `Ben ${renamed}`];
	const early = ["Ava created the group “Crew”", "before", "Ava added Dee"];
	await expectTexts(dee, group, [`Ava ${INVITED}`, ...shared, "Ben removed Cy", "after"]);
	await expectLastLines(ben, group, [
		"Ava made you an admin",
		`You ${renamed}`,
		"You removed Cy",
		"after",
	]);
	await cy.restart();
	await expectTexts(cy, group, [...early, ...shared, "Ben removed you"]);
	await cy.say(group, "anyone?");
	await expectTicks(cy, group, [expect.any(String), "refused"]);
	expect(await world.server.dumpText()).not.toMatch(/Night shift|Crew"/);

	await expectRoster(ava, group, [ava, ben, dee], [ava, ben]);
	await addMembers(ava.client, group, [cy.id]);
	await ava.say(group, "welcome back");
	await expectPosts(cy, group, ["before", "welcome back"]);
});

test("the last admin is succeeded in the order picked, on leaving and on deleting the account", async () => {
	const { ava, ben, cy, dee } = await crew(world, world.join);
	const group = await found(ava, [dee, cy, ben]);
	await leaveGroup(ava.client, group);
	await expectLastLines(ava, group, ["You left"]);
	await expectLastLines(dee, group, ["Ava left", "You became the admin"]);

	await dee.client.close();
	await deleteAccount(dee.phone.ports);
	await expectLastLines(ben, group, ["Deleted account left", "Cy became the admin"]);
	await expectRoster(cy, group, [cy, ben], [cy]);
	await renameGroup(cy.client, group, "Ours");
	await expectLastLines(ben, group, ["Cy renamed the group to “Ours”"]);
});

test("the avatar is sealed, outlives its uploader, and goes with the last member, as files do", async () => {
	const { ava, ben, cy, dee, group } = await crew(world, world.join);
	const picture = randomBytes(MAX_AVATAR_BYTES);
	const jpeg = picture.toString("base64");
	await setGroupAvatar(ava.client, group, "b2xk");
	await setGroupAvatar(ava.client, group, null);
	await eventually(async () => expect(await storedBlobs()).toHaveLength(0));
	await setGroupAvatar(ava.client, group, jpeg);
	await addMembers(ava.client, group, [dee.id]);
	await ava.client.close();
	await deleteAccount(ava.phone.ports);

	await expectAvatar(dee, group, jpeg);
	const blobs = await storedBlobs();
	expect(blobs.map((blob) => blob.includes(picture.subarray(0, 16)))).toEqual([false]);

	const plainFiles = fakePlainFiles();
	const details = { type: "file", name: "notes.txt", mime: "text/plain", text: "" } as const;
	await sendFile(ben.client, plainFiles, group, { uri: plainFiles.add(picture), details });
	await expectTicks(ben, group, ["delivered"]);
	expect(await storedBlobs()).toHaveLength(2);
	for (const member of [ben, cy, dee]) await leaveGroup(member.client, group);
	expect(await storedBlobs()).toHaveLength(0);
	expect(await world.server.query("select from conversations where id = $1", [group])).toEqual([]);
	await dee.restart();
	await expectAvatar(dee, group, jpeg);
});

test("a refused change says why, and changes nothing", async () => {
	const { ava, ben, group } = await crew(world);
	const before = ava.client.store.all(groups);
	await expect(renameGroup(ben.client, group, "Mine")).rejects.toThrow("Only an admin");
	await expect(renameGroup(ava.client, group, "\u200B ")).rejects.toThrow("one visible character");
	await expect(renameGroup(ava.client, group, "🦊".repeat(51))).rejects.toThrow("up to 50");
	const empty = { id: ava.client.newId(), name: "Solo", memberIds: [] };
	await expect(createGroup(ava.client, empty)).rejects.toThrow("at least one contact");
	await ava.goOffline();
	await expect(renameGroup(ava.client, group, "Later")).rejects.toThrow("Can’t reach the server");
	await ava.goOnline();
	await ava.say(group, "flush");
	await expectTexts(ben, group, ["Ava created the group “Crew”", "flush"]);
	expect(ava.client.store.all(groups)).toEqual(before);
});

test("two admins' changes at the same moment both take effect", async () => {
	const { ava, ben, cy, dee, group } = await crew(world);
	await promoteMember(ava.client, group, ben.id);
	await expectRoster(ben, group, [ava, ben, cy], [ava, ben]);
	await Promise.all([
		addMembers(ava.client, group, [dee.id]),
		removeMember(ben.client, group, cy.id),
	]);
	for (const each of [ava, ben, dee]) await expectRoster(each, group, [ava, ben, dee], [ava, ben]);

	const duel = [removeMember(ava.client, group, ben.id), removeMember(ben.client, group, ava.id)];
	const outcomes = (await Promise.allSettled(duel)).map(({ status }) => status);
	expect(outcomes.sort()).toEqual(["fulfilled", "rejected"]);
});

test("a group whose creation seemed to time out is made once", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "hello");
	await expectTicks(ava, chat, ["delivered"]);
	const wanted = { id: ava.client.newId(), name: "Crew", memberIds: [ben.id] };
	const { timing, cable } = ava.phone;
	cable.stall("down");
	timing.timeout = 1000;
	await expect(createGroup(ava.client, wanted)).rejects.toThrow("taking too long");

	timing.timeout = 10_000;
	const retry = createGroup(ava.client, wanted);
	cable.mend();
	await retry;
	await ava.say(wanted.id, "once");
	await expectTexts(ava, wanted.id, ["You created the group “Crew”", "once"]);
	await expectTexts(ben, wanted.id, ["Ava created the group “Crew”", "once"]);
});

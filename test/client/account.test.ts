import { renewSession } from "@/src/actions/account";
import { lookUp, setBlocked } from "@/src/actions/contacts";
import {
	createAccount,
	deleteAccount,
	inspectProfile,
	recoverAccount,
	wipeProfile,
} from "@/src/actions/enrolment";
import { leaveGroup } from "@/src/actions/groups";
import { account } from "@/src/stores/account";
import { type SessionStatus, sessionStatus } from "@/src/stores/connection";
import { nameOf, people } from "@/src/stores/people";
import { eventually } from "../harness/eventually";
import type { Member } from "../harness/member";
import { expectTexts, expectTicks, setUpWorld } from "../harness/world";
import { expectRoster, found } from "./groups/support";

const world = setUpWorld();

const expectSession = (member: Member, status: SessionStatus) =>
	eventually(() => expect(member.client.store.value(sessionStatus)).toBe(status));

test("creating an account twice keeps the first", async () => {
	const ava = await world.join("Ava");
	const before = ava.client.store.value(account);
	await ava.client.close();
	await createAccount(ava.phone.ports);
	await ava.restart();
	expect(ava.client.store.value(account)).toEqual(before);
});

test("a revoked token is renewed with the private key, and what was queued goes out", async () => {
	const { ava, ben, chat } = await world.pair();
	await world.server.query("delete from sessions where user_id = $1", [ava.id]);
	await expect(lookUp(ava.client, ben.secureId)).rejects.toMatchObject({ code: "unauthorized" });
	await expectSession(ava, "expired");
	await ava.restart();
	await expectSession(ava, "expired");
	await ava.say(chat, "hello");

	renewSession(ava.client);
	await expectTexts(ben, chat, ["hello"]);
	await ava.restart();
	await ava.is("online");
});

test("a deleted account's waiting text still arrives, under Deleted account", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.goOffline();
	await ava.say(chat, "goodbye");
	await expectTicks(ava, chat, ["sent"]);
	await deleteAccount(ava.phone.ports);
	await deleteAccount(ava.phone.ports);

	await ben.goOnline();
	await expectTexts(ben, chat, ["goodbye"]);
	expect(nameOf(ben.client.store.get(people, ava.id))).toBe("Deleted account");
	await ben.say(chat, "wait");
	await expectTicks(ben, chat, ["refused"]);
});

test("someone who left a group, and then deleted their account, loses their name there too", async () => {
	const [ava, ben, cy] = await Promise.all([
		world.join("Ava"),
		world.join("Ben"),
		world.join("Cy"),
	]);
	const group = await found(ava, [ben, cy]);
	for (const { client } of [ava, cy]) await leaveGroup(client, group);
	await expectRoster(ben, group, [ben], [ben]);
	await deleteAccount(ava.phone.ports);

	await ben.restart();
	const names = () => [ava, cy].map(({ id }) => nameOf(ben.client.store.get(people, id)));
	await eventually(() => expect(names()).toEqual(["Deleted account", "Cy"]));
});

test("an account that is gone keeps its history on the device until that is wiped", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "hello");
	await expectTexts(ben, chat, ["hello"]);
	await deleteAccount(ava.phone.ports);
	await eventually(() => expect(ben.client.store.get(people, ava.id)?.profile).toBeNull());

	await expectSession(ava, "expired");
	renewSession(ava.client);
	await expectSession(ava, "gone");
	expect(await ava.texts(chat)).toEqual(["hello"]);

	await ava.client.close();
	await wipeProfile(ava.phone.ports);
	expect(await inspectProfile(ava.phone.ports)).toBe("absent");
	expect(ava.phone.disk.entries.size).toBe(0);
});

test("a device that kept only its keys gets its name, contacts and blocks back", async () => {
	const { ava, ben, chat } = await world.pair();
	const cy = await world.join("Cy");
	await ava.add(cy);
	await setBlocked(ava.client, cy.id, true);
	await ava.client.close();
	await ava.phone.disk.clear();
	expect(await inspectProfile(ava.phone.ports)).toBe("data_lost");

	await recoverAccount(ava.phone.ports);
	await ava.restart();
	expect(ava.client.store.value(account).displayName).toBe("Ava");
	expect(ava.client.store.get(people, ben.id)).toMatchObject({ isContact: true, isBlocked: false });
	expect(ava.client.store.get(people, cy.id)).toMatchObject({ isBlocked: true });
	await ben.say(await ben.add(ava), "welcome back");
	await expectTexts(ava, chat, ["welcome back"]);
});

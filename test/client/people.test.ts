import { saveProfile } from "@/src/actions/account";
import { loadAvatar } from "@/src/actions/avatars";
import { lookUp, refreshPerson, setBlocked, setContact, setNickname } from "@/src/actions/contacts";
import { acceptChangedKey, safetyNumberWith } from "@/src/actions/safety";
import { failureWordingOf } from "@/src/content/wording";
import { avatarUris } from "@/src/stores/avatars";
import { nameOf } from "@/src/stores/people";
import { eventually } from "../harness/eventually";
import { asSeenBy, replaceKey } from "../harness/people";
import { expectTexts, expectTicks, setUpWorld } from "../harness/world";

const world = setUpWorld();

test("a look-up names what is wrong", async () => {
	const ava = await world.join("Ava");
	await expect(lookUp(ava.client, "AAAAA-AAAAA")).rejects.toThrow("No user with this ID");
	await expect(lookUp(ava.client, ava.secureId.toLowerCase())).rejects.toThrow("your own");
	await expect(lookUp(ava.client, "../me")).rejects.toThrow("10 characters");
	ava.phone.cable.cut();
	await expect(lookUp(ava.client, "AAAAA-AAAAA")).rejects.toMatchObject({
		code: "offline",
		isRetryable: true,
	});
});

test("a slow server fails an action with an error that can be retried", async () => {
	const ava = await world.join("Ava");
	ava.phone.cable.stall();
	ava.phone.timing.timeout = 50;
	await ava.restart();
	await expect(lookUp(ava.client, "AAAAA-AAAAA")).rejects.toMatchObject({
		code: "timeout",
		isRetryable: true,
	});
});

test("a stranger's first message comes with their name, and they aren't a contact", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "hello");
	await expectTexts(ben, chat, ["hello"]);
	expect(asSeenBy(ben, ava)).toMatchObject({
		profile: { displayName: "Ava", secureId: ava.secureId },
		isContact: false,
	});
});

test("a new name and picture reach the people one talks to, and stay for offline use", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "hello");
	await expectTexts(ben, chat, ["hello"]);
	const avatar = Buffer.from([0xff, 0xd8, 0xff, 0xdb, 0xff, 0xd9]).toString("base64");
	await saveProfile(ava.client, { displayName: "\uFFFD Ava ", avatar });
	await eventually(() => expect(nameOf(asSeenBy(ben, ava))).toBe("\uFFFD Ava"));

	const key = asSeenBy(ben, ava).profile?.avatarKey ?? "";
	await loadAvatar(ben.client, key);
	await ben.goOffline();
	await ben.restart();
	await loadAvatar(ben.client, key);
	expect(ben.client.store.get(avatarUris, key)).toBe(`data:image/jpeg;base64,${avatar}`);
});

test("a block outlives Delete contact, shows only as Cannot deliver, and can be lifted", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.add(ava);
	await setBlocked(ben.client, ava.id, true);
	await setContact(ben.client, ava.id, false);

	const refused = await ava.say(chat, "blocked");
	await expectTicks(ava, chat, ["refused"]);
	expect(failureWordingOf(await ava.message(refused))).toBe("Cannot deliver");

	await setBlocked(ben.client, ava.id, false);
	await ava.say(chat, "unblocked");
	await expectTexts(ben, chat, ["unblocked"]);
	await expectTicks(ava, chat, ["refused", "delivered"]);
});

test("a changed key is announced, changes the safety number and holds messages until accepted", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "before");
	await expectTicks(ava, chat, ["delivered"]);
	const before = safetyNumberWith(ava.client, asSeenBy(ava, ben));
	expect(before?.join("")).toMatch(/^\d{60}$/);
	expect(safetyNumberWith(ben.client, asSeenBy(ben, ava))).toEqual(before);

	await replaceKey(world.server, ben);
	await refreshPerson(ava.client, ben.id);
	await ava.say(chat, "held");
	await ben.say(chat, "new key");
	await expectTexts(ava, chat, ["before", "Safety number changed", "new key", "held"]);
	expect(await ava.ticks(chat)).toEqual(["delivered", "sending"]);
	const after = safetyNumberWith(ava.client, asSeenBy(ava, ben));
	expect(after).not.toEqual(before);
	expect(safetyNumberWith(ben.client, asSeenBy(ben, ava))).toEqual(after);

	await acceptChangedKey(ava.client, asSeenBy(ava, ben));
	await expectTexts(ben, chat, ["before", "new key", "held"]);
});

test("a nickname outlasts their renaming and a restart, and never reaches the server", async () => {
	const { ava, ben } = await world.pair();
	await setNickname(ava.client, ben.id, "  The   plumber ");
	await saveProfile(ben.client, { displayName: "Benjamin" });
	await eventually(() => expect(asSeenBy(ava, ben).profile?.displayName).toBe("Benjamin"));
	await ava.restart();
	expect(nameOf(asSeenBy(ava, ben))).toBe("The plumber");
	expect(await world.server.dumpText()).not.toContain("plumber");

	await expect(setNickname(ava.client, ben.id, "x".repeat(41))).rejects.toThrow("up to 40");
	await setNickname(ava.client, ben.id, " ");
	expect(nameOf(asSeenBy(ava, ben))).toBe("Benjamin");
});

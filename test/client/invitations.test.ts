import { refreshPerson } from "@/src/actions/contacts";
import { addByScan, lookUpInviter, ownInvitation, verifyByScan } from "@/src/actions/invitations";
import { acceptChangedKey, markVerified } from "@/src/actions/safety";
import { chats } from "@/src/stores/chats";
import { people } from "@/src/stores/people";
import type { Member } from "@/test/harness/member";
import { asSeenBy, replaceKey } from "@/test/harness/people";
import { expectTexts, setUpWorld } from "@/test/harness/world";

const world = setUpWorld();

// In a test each phone reaches the one server at an address of its own.
const codeOf = (owner: Member, reader: Member) => ({
	...ownInvitation(owner.client),
	serverUrl: `${reader.client.serverUrl}/`,
});

test("scanning adds and verifies in one step", async () => {
	const [ava, ben] = await Promise.all([world.join("Ava"), world.join("Ben")]);
	const chat = await addByScan(ava.client, codeOf(ben, ava));
	await ava.restart();
	expect(asSeenBy(ava, ben)).toMatchObject({ isContact: true, isVerified: true });
	expect(ava.chat(chat).peerId).toBe(ben.id);
	await expect(addByScan(ava.client, codeOf(ava, ava))).rejects.toThrow("your own");
});

test("a key that the server has swapped is refused, and nothing is kept", async () => {
	const [ava, ben] = await Promise.all([world.join("Ava"), world.join("Ben")]);
	const code = codeOf(ben, ava);
	await replaceKey(world.server, ben);

	await expect(addByScan(ava.client, code)).rejects.toThrow("doesn’t match");
	await expect(lookUpInviter(ava.client, code)).rejects.toThrow("doesn’t match");
	expect([...ava.client.store.ids(people), ...ava.client.store.ids(chats)]).toEqual([]);
});

test("an invitation for another server leads to no request", async () => {
	const { ava, ben } = await world.pair();
	const rest = jest.fn();
	const lookingUp = lookUpInviter({ ...ava.client, rest }, ownInvitation(ben.client));
	await expect(lookingUp).rejects.toThrow("for another server");
	expect(rest).not.toHaveBeenCalled();
});

test("a contact is verified offline, by their own code only", async () => {
	const { ava, ben } = await world.pair();
	const others = codeOf(await world.join("Cy"), ava);
	await ava.goOffline();
	const scan = (code: typeof others) => verifyByScan(ava.client, asSeenBy(ava, ben), code);

	await expect(scan(others)).rejects.toThrow("someone other than Ben");
	await expect(scan({ ...others, secureId: ben.secureId })).rejects.toThrow("doesn’t match");
	expect(asSeenBy(ava, ben).isVerified).toBeFalsy();
	await scan(codeOf(ben, ava));
	expect(asSeenBy(ava, ben).isVerified).toBe(true);
});

test("a changed key clears verified, which accepting it doesn't bring back", async () => {
	const { ava, ben } = await world.pair();
	const compared = asSeenBy(ava, ben);
	await markVerified(ava.client, compared);
	await replaceKey(world.server, ben);
	await refreshPerson(ava.client, ben.id);

	await expect(markVerified(ava.client, compared)).rejects.toThrow("has just changed");
	await acceptChangedKey(ava.client, asSeenBy(ava, ben));
	expect(asSeenBy(ava, ben)).toMatchObject({ changedKey: null, isVerified: false });
});

test("scanning the new code ends the hold on a changed key", async () => {
	const { ava, ben, chat } = await world.pair();
	await replaceKey(world.server, ben);
	await refreshPerson(ava.client, ben.id);
	await ava.say(chat, "held");

	await verifyByScan(ava.client, asSeenBy(ava, ben), codeOf(ben, ava));
	await expectTexts(ben, chat, ["held"]);
});

test("a Secure ID that the server has moved to another account is refused", async () => {
	const [{ ava, ben }, cy] = await Promise.all([world.pair(), world.join("Cy")]);
	const move = (to: Member, secureId: string) =>
		world.server.query("update users set secure_id = $1 where id = $2", [secureId, to.id]);
	await move(ben, "AAAAAAAAAA");
	await move(cy, ben.secureId);

	for (const secureId of [ben.secureId, "AAAAAAAAAA"]) {
		await expect(ava.add({ secureId })).rejects.toMatchObject({ code: "bad_response" });
	}
	expect(ava.client.store.ids(people)).toEqual([ben.id]);
});

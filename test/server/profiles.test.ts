import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { registerAccount } from "@alcove/protocol/accounts";
import { putContact } from "@alcove/protocol/contacts";
import {
	avatarByKey,
	MAX_AVATAR_BYTES,
	patchProfile,
	profileBySecureId,
	profilesById,
} from "@alcove/protocol/profiles";
import { formatSecureId, secureIdShareText } from "@alcove/protocol/secure-id";
import { noise, openChat, sealed, serverForThisFile } from "./support/people";

const world = serverForThisFile();

test("a profile is found by its Secure ID as people type it, and by its id", async () => {
	const { ava, ben } = await world.chat();
	const { id, secureId, displayName, publicKey } = ben;
	const profile = { id, secureId, displayName, publicKey, avatarKey: null };

	for (const typed of [
		secureId,
		formatSecureId(secureId).toLowerCase(),
		`alcove://add/${secureId}`,
		secureIdShareText(secureId).padStart(300),
	]) {
		expect(await ava.call(profileBySecureId, { params: { id: typed } })).toEqual(profile);
	}
	expect(await ava.call(profilesById, { body: { ids: [id, randomUUID()] } })).toEqual({
		profiles: [profile],
	});
});

test("an account without a name is as unknown as none", async () => {
	const cy = await world.person();
	const { secureId } = await cy.call(registerAccount, { body: { publicKey: noise(64) } });

	for (const id of [secureId, "AAAAA-AAAAA"]) {
		await expect(cy.call(profileBySecureId, { params: { id } })).rejects.toThrow(
			"No user with this ID",
		);
	}
});

test.each([
	["41 emoji", "🦊".repeat(41), "up to 40"],
	["only spaces", "   ", "visible"],
	["only a zero-width space", "\u200B", "visible"],
])("refuses a name of %s", async (_, displayName, cause) => {
	const cy = await world.person();
	await expect(cy.call(patchProfile, { body: { displayName } })).rejects.toThrow(cause);
});

test("an avatar is kept, replaced and removed, with no blob left over", async () => {
	const { ava, ben } = await world.chat();
	const save = async (avatar?: string | null) =>
		(await ava.call(patchProfile, { body: { displayName: "Ava", avatar } })).avatarKey;
	const read = (key: string | null) => ben.call(avatarByKey, { params: { key: `${key}` } });
	const jpeg = noise(MAX_AVATAR_BYTES);

	const first = await save(jpeg);
	expect(await save()).toBe(first);
	expect(await read(first)).toEqual({ jpeg });

	await Promise.all([save(noise(100)), save(noise(100))]);
	expect(await readdir(world.server.blobDirectory)).toEqual([await save()]);
	await expect(read(first)).rejects.toMatchObject({ code: "not_found" });

	expect(await save(null)).toBeNull();
	expect(await readdir(world.server.blobDirectory)).toEqual([]);
});

test("a change reaches those who talk to or saved the user, and not one who was only looked up", async () => {
	const { ava, ben } = await world.chat();
	const [saver, lookedUp] = await Promise.all([world.person(), world.person()]);
	await ben.send(sealed(ben, ava));
	await saver.call(putContact, { params: { userId: ava.id } });
	await ava.call(putContact, { params: { userId: lookedUp.id } });
	await openChat(ava, lookedUp);
	await ava.call(patchProfile, { body: { displayName: "Ava S" } });

	for (const told of [ben, saver]) {
		expect(await told.heard("message:new")).toMatchObject([
			[{ type: "profile_changed", userId: ava.id }],
		]);
	}
	expect(await lookedUp.mailbox()).toEqual([]);
});

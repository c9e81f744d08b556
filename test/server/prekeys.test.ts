import { eraseAccount } from "@alcove/protocol/accounts";
import { putBlock } from "@alcove/protocol/contacts";
import { changePrekeys, claimPrekeys, keyIdOf, offeredPrekeys } from "@alcove/protocol/prekeys";
import { resendRequest } from "@alcove/protocol/resends";
import { noise, type Person, serverForThisFile } from "./support/people";

const SHARE = 5;
const here = serverForThisFile({ limits: { prekeysOfOnePerson: SHARE, prekeyFetches: 20 } });

const prekey = () => ({ publicKey: noise(1216), signature: noise(64) });

async function stocked(count: number) {
	const owner = await here.person();
	const stock = { signed: prekey(), addOneTime: Array.from({ length: count }, prekey) };
	await owner.call(changePrekeys, { body: stock });
	return { owner, ...stock };
}

const claim = async (claimer: Person, ...owners: Person[]) =>
	(await claimer.call(claimPrekeys, { body: { userIds: owners.map(({ id }) => id) } })).bundles;

const claimOften = async (times: number, claimer: Person, owner: Person) =>
	(await Promise.all(Array.from({ length: times }, () => claim(claimer, owner)))).flat();

test("each one-time prekey is handed out once, however many ask at once", async () => {
	const { owner, signed, addOneTime } = await stocked(20);
	const claimers = await Promise.all(Array.from({ length: 6 }, () => here.person()));
	const bundles = (
		await Promise.all(claimers.map((each) => claimOften(SHARE, each, owner)))
	).flat();

	const handedOut = bundles.flatMap(({ oneTime }) => oneTime?.publicKey ?? []);
	expect(handedOut.sort()).toEqual(addOneTime.map(({ publicKey }) => publicKey).sort());
	expect(bundles).toEqual(
		Array(30).fill(expect.objectContaining({ signed, identityKey: owner.publicKey })),
	);
});

test("one account can't use up another's one-time prekeys, or ask without end", async () => {
	const [{ owner }, claimer] = await Promise.all([stocked(20), here.person()]);
	const bundles = await claimOften(20, claimer, owner);
	expect(bundles.filter(({ oneTime }) => oneTime)).toHaveLength(SHARE);
	await expect(claim(claimer, owner)).rejects.toMatchObject({ code: "rate_limited" });
});

test("a claim doesn't reveal a block, and leaves out those who have no prekeys", async () => {
	const [blocker, leaver, newcomer, claimer] = await Promise.all([
		stocked(2),
		stocked(2),
		here.person(),
		here.person(),
	]);
	await blocker.owner.call(putBlock, { params: { userId: claimer.id } });
	await leaver.owner.call(eraseAccount, {});

	const bundles = await claim(claimer, blocker.owner, blocker.owner, leaver.owner, newcomer);
	expect(bundles).toMatchObject([{ userId: blocker.owner.id, oneTime: expect.anything() }]);
	expect((await blocker.owner.call(offeredPrekeys, {})).oneTimeIds).toHaveLength(1);
	const dump = await here.server.dumpText();
	for (const { signature } of [leaver.signed, ...leaver.addOneTime])
		expect(dump).not.toContain(signature);
});

test("an upload that would pass the limit changes nothing", async () => {
	const { owner, addOneTime } = await stocked(50);
	const before = await owner.call(offeredPrekeys, {});
	const body = { signed: prekey(), addOneTime: [prekey()] };
	await expect(owner.call(changePrekeys, { body })).rejects.toMatchObject({ code: "too_large" });
	expect(await owner.call(offeredPrekeys, {})).toEqual(before);

	const dropOneTime = addOneTime.map(({ publicKey }) => keyIdOf(publicKey));
	await owner.call(changePrekeys, { body: { ...body, dropOneTime } });
	expect(await owner.call(offeredPrekeys, {})).toEqual({
		signedId: keyIdOf(body.signed.publicKey),
		oneTimeIds: body.addOneTime.map(({ publicKey }) => keyIdOf(publicKey)),
	});
});

test("a request for a resend reaches only someone whom a message would", async () => {
	const [{ ava, ben, conversationId }, outsider] = await Promise.all([here.chat(), here.person()]);
	const request = { conversationId, authorId: ava.id, box: noise(150) };
	await outsider.emit(resendRequest, request);
	await ben.emit(resendRequest, request);
	await ava.call(putBlock, { params: { userId: ben.id } });
	await ben.emit(resendRequest, request);
	expect(await ava.mailbox()).toMatchObject([
		{ type: "resend_wanted", userId: ben.id, box: request.box },
	]);
});

import { randomUUID, sign } from "node:crypto";
import {
	challengeStatement,
	dropPushToken,
	renewToken,
	requestChallenge,
	savePushToken,
} from "@alcove/protocol/accounts";
import { WIRE_VERSION, WIRE_VERSION_HEADER } from "@alcove/protocol/version";
import { type Person, serverForThisFile } from "./support/people";
import { call, openSocket, readReply } from "./support/wire";

const world = serverForThisFile();
const UNAUTHORIZED = { code: "unauthorized" };

async function prove(userId: string, signer: Person) {
	const { url } = world.server;
	const { challenge } = await call(url, undefined, requestChallenge, { body: { userId } });
	const signature = sign(null, challengeStatement(userId, challenge), signer.privateKey);
	const body = { userId, challenge, signature: signature.toString("base64") };
	return () => call(url, undefined, renewToken, { body });
}

test("proving the key gives a new token, once, and ends the old one", async () => {
	const cy = await world.person();
	const redeem = await prove(cy.id, cy);
	const { token } = await redeem();

	expect((await openSocket(world.server.url, { token })).connected).toBe(true);
	await expect(redeem()).rejects.toMatchObject(UNAUTHORIZED);
	await expect(cy.mailbox()).rejects.toMatchObject(UNAUTHORIZED);
	expect(await world.server.dumpText()).not.toContain(token);
});

test("another key gets no token, and doesn't spoil the owner's renewal", async () => {
	const { ava, ben } = await world.chat();
	const redeem = await prove(ava.id, ava);
	const redeemWithWrongKey = await prove(ava.id, ben);

	await expect(redeemWithWrongKey()).rejects.toMatchObject(UNAUTHORIZED);
	expect(await redeem()).toHaveProperty("token");
});

test("a challenge expires, and a fresh one works", async () => {
	const cy = await world.person();
	const redeemLate = await prove(cy.id, cy);
	await world.server.query("update challenges set expires_at = expires_at - interval '2 minutes'");
	await expect(redeemLate()).rejects.toThrow("expired");

	const redeem = await prove(cy.id, cy);
	expect(await redeem()).toHaveProperty("token");
});

test("there is no challenge for an account that is gone", async () => {
	await expect(prove(randomUUID(), await world.person())).rejects.toMatchObject({
		code: "account_gone",
	});
});

test.each([{}, { token: "wrong" }])("the handshake %j is refused", async (auth) => {
	await expect(openSocket(world.server.url, auth)).rejects.toMatchObject(UNAUTHORIZED);
});

test("another wire version is refused, over HTTP and at the handshake", async () => {
	const { url } = world.server;
	const { token } = await world.person();
	const overSocket = (version: number) => openSocket(url, { token, version });
	const overHttp = (version: number) =>
		fetch(`${url}/messages`, {
			headers: { authorization: `Bearer ${token}`, [WIRE_VERSION_HEADER]: `${version}` },
		}).then(readReply);

	for (const reach of [overHttp, overSocket]) {
		await reach(WIRE_VERSION);
		await expect(reach(WIRE_VERSION + 1)).rejects.toMatchObject({ code: "version_mismatch" });
	}
});

test("an account keeps its latest push token, until it drops it", async () => {
	const cy = await world.person();
	const stored = () =>
		world.server.query("select token from push_tokens where user_id = $1", [cy.id]);
	for (const token of ["first", "second"])
		await cy.call(savePushToken, { body: { token, platform: "ios" } });
	expect(await stored()).toEqual([{ token: "second" }]);

	await cy.call(dropPushToken, {});
	expect(await stored()).toEqual([]);
});

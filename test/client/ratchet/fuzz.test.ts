import fc from "fast-check";
import { openSignalling } from "@/src/calls/signalling";
import { boxFor } from "@/src/crypto/box";
import { toBase64, toUtf8 } from "@/src/crypto/bytes";
import { pad } from "@/src/crypto/padding";
import { wrapResend } from "@/src/crypto/resend";
import { joinQueue, parcels } from "@/src/stores/outbox";
import { mutatedContent, mutatedJsonOf } from "@/test/crypto/support/mutations";
import type { Member } from "@/test/harness/member";
import { setUpWorld } from "@/test/harness/world";
import { tell } from "./support/keys";

const world = setUpWorld();

const sendRaw = ({ client }: Member, conversationId: string, plain: string) =>
	client.store.transact((tx) => {
		const ref = { id: client.newId(), conversationId };
		tx.write(parcels, ref.id, { label: { ...ref, kind: "text" }, plain });
		joinQueue(tx, ref);
	});

test("whatever a peer seals, it is taken in without an error and blocks nothing", async () => {
	const { ava, ben, chat } = await world.pair();
	for (const plain of fc.sample(mutatedContent, { seed: 7, numRuns: 100 }))
		await sendRaw(ava, chat, plain);
	await tell(ava, ben, chat, "after");
	expect(ben.phone.logged).toEqual([]);
});

test("a resend that nobody asked for neither replaces a message nor adds one", async () => {
	const { ava, ben, chat } = await world.pair();
	const hers = await tell(ava, ben, chat, "hers");
	const his = await tell(ben, ava, chat, "his");
	const forged = JSON.stringify({ version: 1, type: "text", text: "forged" });
	for (const id of [hers.id, his.id, ava.client.newId()])
		await sendRaw(ava, chat, wrapResend(id, forged));
	await tell(ava, ben, chat, "after");
	expect(await ben.texts(chat)).toEqual(["hers", "his", "after"]);
});

test("whatever a peer boxes in a call is a packet or is ignored", async () => {
	const { ava, ben, chat: conversationId } = await world.pair();
	const callId = ava.client.newId();
	const pairing = { callId, conversationId, peer: ava.client.identity, ownSeat: 1, peerSeat: 0 };
	const label = { purpose: "call", conversationId, subjectId: callId } as const;
	const signalsIn = (json: string) => {
		const box = boxFor(ava.client, ben.client.identity, label, pad(toUtf8(json)));
		return openSignalling(ben.client, pairing, () => false).open(toBase64(ava.client.sodium, box))
			?.signals;
	};
	const signals = [{ type: "offer", round: 1, sdp: "v=0" }];
	const packet = { version: 1, fromSeat: 0, toSeat: 1, serial: 1, isMuted: false, signals };

	expect(signalsIn(JSON.stringify(packet))).toEqual(signals);
	for (const json of fc.sample(mutatedJsonOf(packet), { seed: 7, numRuns: 200 })) {
		expect(signalsIn(json) ?? []).toBeInstanceOf(Array);
	}
});

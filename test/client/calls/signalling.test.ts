import { createHmac } from "node:crypto";
import { signalSeen, signalSend } from "@alcove/protocol/calls";
import { setAlwaysRelay, setMuted } from "@/src/actions/calls";
import { serverHasRelay } from "@/src/stores/calls";
import { groups } from "@/src/stores/groups";
import { people } from "@/src/stores/people";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { answer, callOf, dial, expectRinging, expectTalking, peersOf, setUpCalls } from "./support";

type Sent = { callId: string; recipientId: string; box: string };

/** Holds back a member's signals, as a server could, for the test to pass on. */
function intercept({ client }: Member) {
	const request = client.link.request;
	const held: Sent[] = [];
	jest.spyOn(client.link, "request").mockImplementation(async (event, payload) => {
		if (event !== signalSend) return request(event, payload);
		held.push(payload as Sent);
		return {};
	});
	return { held, pass: (signal?: Sent) => signal && request(signalSend, signal) };
}

const refusalsOf = ({ phone }: Member) =>
	phone.logged.filter((line) => line.includes("a call signal was refused"));

describe("without a relay", () => {
	const { join, pair, trio } = setUpCalls();
	const NO_RETRIES = { timing: { callRetry: 600_000 } };

	test("candidates that arrive before their offer still connect", async () => {
		const { ava, ben, chat } = await pair(NO_RETRIES);
		const { held, pass } = intercept(ben);
		await dial(ava, chat);
		await answer(ben);
		await eventually(() => expect(held).toHaveLength(2));
		for (const signal of held.reverse()) await pass(signal);
		await expectTalking(ava, ben);
	});

	test("a signal that was altered, reflected or repeated is refused", async () => {
		const { ava, ben, chat } = await pair(NO_RETRIES);
		const { held, pass } = intercept(ben);
		const fromAva: string[] = [];
		ben.client.link.on(signalSeen, ({ box }) => fromAva.push(box));
		await dial(ava, chat);
		await answer(ben);
		await eventually(() => expect(held).toHaveLength(2));
		const [offer, candidate] = held as [Sent, Sent];

		const bytes = Buffer.from(offer.box, "base64");
		expect(bytes.includes("offer")).toBe(false);
		bytes.writeUInt8(bytes.readUInt8(150) ^ 1, 150);
		await pass({ ...offer, box: bytes.toString("base64") });
		await eventually(() => expect(refusalsOf(ava)).toHaveLength(1));
		expect([callOf(ava)?.phase, fromAva]).toEqual(["connecting", []]);

		for (const signal of [offer, candidate]) await pass(signal);
		await expectTalking(ava, ben);
		setMuted(ben.client, true);
		await eventually(() => expect(held).toHaveLength(3));
		for (const signal of [held[2], offer, { ...offer, box: `${fromAva[0]}` }]) await pass(signal);
		await eventually(() => expect(refusalsOf(ava)).toHaveLength(3));
		expect(peersOf(ava)).toMatchObject([{ link: "connected", isMuted: true }]);
	});

	test("the server passes no signal from someone who hasn't joined", async () => {
		const { ava, ben, chat } = await pair();
		await dial(ava, chat);
		const signal = { callId: (await expectRinging(ben)).callId, recipientId: ava.id, box: "AAAA" };
		for (const { client } of [ben, await join("Cy")]) {
			await expect(client.link.request(signalSend, signal)).rejects.toThrow("This call has ended.");
		}
	});

	test("someone whom the server seats but the roster doesn't list gets no connection", async () => {
		const { ava, ben, cy, chat } = await trio();
		await ava.client.store.transact((tx) => {
			const members = tx.get(groups, chat)?.members.filter(({ id }) => id !== cy.id);
			tx.patch(groups, chat, { members });
		});
		await dial(ava, chat);
		await answer(ben);
		await answer(cy);
		await eventually(() =>
			expect(peersOf(ava).map(({ link }) => link)).toEqual(["connected", "held"]),
		);
		expect(ava.webrtc.connections).toHaveLength(1);
	});

	test("a changed key holds calls in both directions", async () => {
		const { ava, ben, chat } = await pair();
		const changedKey = ava.client.identity.publicKey;
		await ava.client.store.transact((tx) => tx.patch(people, ben.id, { changedKey }));
		await expect(dial(ava, chat)).rejects.toThrow("A safety number changed");
		await dial(ben, await ben.add(ava));
		await expect(answer(ava)).rejects.toThrow("A safety number changed");
		expect(ava.webrtc.inUse).toEqual([]);
	});

	test("strangers connect directly, unless the user always relays", async () => {
		const { ava, ben, chat } = await pair();
		await eventually(() => expect(ben.client.store.value(serverHasRelay)).toBe(false));
		await setAlwaysRelay(ben.client, true);
		await dial(ava, chat);
		await expect(answer(ben)).rejects.toThrow("This server can’t relay calls.");
		await setAlwaysRelay(ben.client, false);
		await answer(ben);
		expect(ben.webrtc.connections[0]?.route).toMatchObject({
			iceTransportPolicy: "all",
			iceServers: [],
		});
	});
});

describe("with a relay", () => {
	const turn = { urls: ["turn:127.0.0.1:3478"], secret: "a secret for tests" };
	const { pair } = setUpCalls({ turn });

	test.each([
		[false, "all"],
		[true, "relay"],
	])(
		"a stranger is relayed, and with Always relay %s a contact's policy is %s",
		async (isOn, policy) => {
			const { ava, ben, chat } = await pair();
			await setAlwaysRelay(ava.client, isOn);
			await dial(ava, chat);
			await answer(ben);
			await expectTalking(ava, ben);
			const [toContact, toStranger] = [ava, ben].map(({ webrtc }) => webrtc.connections[0]?.route);
			expect([toContact?.iceTransportPolicy, toStranger?.iceTransportPolicy]).toEqual([
				policy,
				"relay",
			]);

			const username = `${toStranger?.iceServers[0]?.username}`;
			const credential = createHmac("sha1", turn.secret).update(username).digest("base64");
			expect(toStranger?.iceServers).toEqual([{ urls: turn.urls, username, credential }]);
			expect(Number.parseInt(username, 10) - Date.now() / 1000).toBeLessThanOrEqual(600);
			expect(username).not.toContain(ben.id.slice(0, 8));
		},
	);
});

import { once } from "node:events";
import { callInvite } from "@alcove/protocol/calls";
import { heartbeat, receiptDelivered } from "@alcove/protocol/mailbox";
import { typingReport } from "@alcove/protocol/messages";
import { claimPrekeys } from "@alcove/protocol/prekeys";
import { profileBySecureId } from "@alcove/protocol/profiles";
import WebSocket from "ws";
import { eventually } from "@/test/harness/eventually";
import { noise, type Person, sealed, serverForThisFile } from "./support/people";
import { openSocket } from "./support/wire";

async function register(url: string, forwardedFor: string, joinCode?: string): Promise<number> {
	const body = JSON.stringify({ publicKey: noise(64), joinCode });
	const headers = { "x-forwarded-for": forwardedFor };
	return (await fetch(`${url}/auth/anonymous`, { method: "POST", headers, body })).status;
}

describe("an account's rates", () => {
	const world = serverForThisFile({
		limits: { lookUps: 2, prekeyFetches: 2, sends: 2, typing: 2, calls: 2 },
	});
	const call = { kind: "voice", wantsCamera: false } as const;

	test.each<[string, (from: Person, to: Person, conversationId: string) => Promise<unknown>]>([
		["look-ups", (from, to) => from.call(profileBySecureId, { params: { id: to.secureId } })],
		["prekey fetches", (from, to) => from.call(claimPrekeys, { body: { userIds: [to.id] } })],
		["sends", (from, to) => from.send(sealed(from, to))],
		[
			"typing",
			(from, _, conversationId) => from.emit(typingReport, { conversationId, isTyping: true }),
		],
		[
			"calls",
			(from, _, conversationId) =>
				from.emit(callInvite, { ...call, conversationId, callId: crypto.randomUUID() }),
		],
	])("%s: past the limit, one account is told how long to wait", async (_, act) => {
		const { ava, ben, conversationId } = await world.chat();
		await act(ava, ben, conversationId);
		await act(ava, ben, conversationId);
		await expect(act(ava, ben, conversationId)).rejects.toMatchObject({
			code: "rate_limited",
			text: expect.stringMatching(/"retryAfterMs":[1-9]/),
		});
		await act(ben, ava, conversationId);
	});
});

describe("behind a trusted proxy", () => {
	const world = serverForThisFile({ limits: { registrations: 1 } });

	test.each([
		["198.51.100.1", "198.51.100.2", 200],
		["198.51.100.3", "::ffff:198.51.100.3", 429],
		["203.0.113.1, 198.51.100.4", "203.0.113.2, 198.51.100.4", 429],
		["2001:db8:0:1::1", "2001:db8:0:1::2", 429],
		["2001:db8:0:2::1", "2001:db8:0:3::1", 200],
	])("after a registration forwarded for %s, one for %s gets %i", async (first, second, status) => {
		expect(await register(world.server.url, first)).toBe(200);
		expect(await register(world.server.url, second)).toBe(status);
	});
});

describe("with a join code and no trusted proxy", () => {
	const world = serverForThisFile({
		joinCode: "amber-arch-42",
		trustedProxies: [],
		limits: { registrations: 3 },
	});

	test("the code counts however it is typed, and a forged address buys no more guesses", async () => {
		const { url } = world.server;
		expect(await (await fetch(`${url}/about`)).json()).toMatchObject({ needsJoinCode: true });
		expect(await register(url, "198.51.100.1")).toBe(403);
		expect(await register(url, "198.51.100.2", "amber-arch-43")).toBe(403);
		expect(await register(url, "198.51.100.3", " Amber Arch–42\n")).toBe(200);
		expect(await register(url, "198.51.100.4", "amber-arch-42")).toBe(429);
	});
});

describe("what one account can hold", () => {
	const world = serverForThisFile({
		limits: { sockets: 2, unansweredRequests: 5, unsentBytes: 100_000 },
	});

	test("a socket too many closes the oldest", async () => {
		const { socket, token } = await world.person();
		const closed = new Promise((resolve) => socket.on("disconnect", resolve));
		const newer = [
			await openSocket(world.server.url, { token }),
			await openSocket(world.server.url, { token }),
		];
		await closed;
		expect(newer.map((each) => each.connected)).toEqual([true, true]);
	});

	test("events can't pile up unanswered", async () => {
		const ava = await world.person();
		const tries = Array.from({ length: 50 }, () =>
			ava.emit(receiptDelivered, { position: 1, tag: 1 }),
		);
		const codes = await Promise.all(
			tries.map((each) =>
				each.then(
					() => "ok",
					(error) => error.code,
				),
			),
		);
		expect(new Set(codes)).toEqual(new Set(["ok", "rate_limited"]));
		await ava.emit(heartbeat, {});
	});

	test("a socket that stops reading is dropped, and its mail waits", async () => {
		const { ava, ben } = await world.chat();
		ben.socket.disconnect();
		const reader = new WebSocket(`${world.server.url}/socket.io/?EIO=4&transport=websocket`);
		await once(reader, "message");
		reader.send(`40${JSON.stringify({ token: ben.token })}`);
		await once(reader, "message");
		reader.pause();

		// More than the kernel's buffers take.
		const [count, ciphertext] = [120, noise(64 * 1024)];
		for (let sent = 0; sent < count; sent++) await ava.send(sealed(ava, ben, { ciphertext }));
		reader.resume();
		await eventually(() => expect(reader.readyState).toBe(WebSocket.CLOSED), 10_000);
		expect(await ben.mailbox()).toHaveLength(count);
	});
});

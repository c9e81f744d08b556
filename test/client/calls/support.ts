import type { CallKind } from "@alcove/protocol/calls";
import { type CameraChoice, joinCall, placeCall, showOlderCalls } from "@/src/actions/calls";
import { createGroup } from "@/src/actions/groups";
import { type LoggedCall, shownCalls } from "@/src/stores/call-log";
import { callPeers, currentCall, endedCall, incomingCall, openCalls } from "@/src/stores/calls";
import { groups } from "@/src/stores/groups";
import { createSignal } from "@/src/support/signal";
import { FakeWebRtc } from "@/test/fakes/webrtc";
import { eventually } from "@/test/harness/eventually";
import type { Member, MemberOptions } from "@/test/harness/member";
import { setUpWorld } from "@/test/harness/world";

export interface Caller extends Member {
	webrtc: FakeWebRtc;
	changeNetwork(): void;
}

/** A world whose members have a stand-in for WebRTC. */
export function setUpCalls(...serverOptions: Parameters<typeof setUpWorld>) {
	const world = setUpWorld(...serverOptions);

	async function join(name: string, options: MemberOptions = {}): Promise<Caller> {
		const webrtc = new FakeWebRtc();
		const changes = createSignal<boolean>();
		const ports = { webrtc, network: { onChange: changes.subscribe }, ...options.ports };
		const member = await world.join(name, { ...options, ports });
		return Object.assign(member, { webrtc, changeNetwork: () => changes.emit(true) });
	}

	async function group(admin: Member, others: Member[]): Promise<string> {
		for (const other of others) await admin.add(other);
		const id = admin.client.newId();
		await createGroup(admin.client, { id, name: "Team", memberIds: others.map((each) => each.id) });
		for (const { client } of others) {
			await eventually(() => expect(client.store.get(groups, id)).toBeDefined());
		}
		return id;
	}

	return {
		world,
		join,
		group,
		/** Ava, who has added Ben, and their chat. To Ben she is a stranger. */
		async pair(options?: MemberOptions) {
			const [ava, ben] = await Promise.all([join("Ava", options), join("Ben", options)]);
			return { ava, ben, chat: await ava.add(ben) };
		},
		async trio() {
			const [ava, ben, cy] = await Promise.all([join("Ava"), join("Ben"), join("Cy")]);
			return { ava, ben, cy, chat: await group(ava, [ben, cy]) };
		},
		/** Brings forward the end of someone's ringing, or of their seat's lease. */
		async runOutOfTime({ id }: Member): Promise<void> {
			await world.server.query(
				"update call_parties set due_at = now() where user_id = $1 and due_at is not null",
				[id],
			);
		},
	};
}

export const callOf = ({ client }: Pick<Member, "client">) => client.store.value(currentCall);
export const ringOf = ({ client }: Member) => client.store.value(incomingCall);
export const peersOf = ({ client }: Member) => client.store.all(callPeers);

export function dial({ client }: Member, chat: string, kind: CallKind = "voice"): Promise<void> {
	return placeCall(client, chat, kind, kind === "video" ? "on" : "off");
}

export function expectRinging(member: Member) {
	return eventually(() => {
		const call = ringOf(member);
		if (!call) throw new Error("Not ringing");
		return call;
	});
}

export async function answer(member: Member, camera: CameraChoice = "off"): Promise<void> {
	await joinCall(member.client, await expectRinging(member), camera);
}

export async function decline(member: Member): Promise<void> {
	member.client.calls.decline((await expectRinging(member)).callId);
}

export async function joinLate({ client }: Member, chat: string): Promise<void> {
	const call = await eventually(() => {
		const open = client.store.get(openCalls, chat);
		if (!open) throw new Error("No call to join");
		return open;
	});
	await joinCall(client, call, "off");
}

/** Each is connected to all of the others, and to nobody else. */
export function expectTalking(...members: Member[]): Promise<void> {
	return eventually(() => {
		for (const member of members) {
			const links = peersOf(member).map(({ userId, link }) => [userId, link]);
			const others = members.filter((other) => other !== member);
			expect(links.sort()).toEqual(others.map(({ id }) => [id, "connected"]).sort());
			expect(callOf(member)?.phase).toBe("connected");
		}
	});
}

/** Out of the call, with the microphone, the camera and every connection closed. */
export function expectHungUp(caller: Caller, reason?: string): Promise<void> {
	return eventually(() => {
		expect(callOf(caller)).toBeNull();
		expect(caller.client.store.value(endedCall)?.reason?.title).toBe(reason);
		expect(peersOf(caller)).toEqual([]);
		expect(caller.webrtc.inUse).toEqual([]);
		for (const { connectionState } of caller.webrtc.connections) {
			expect(connectionState).toBe("closed");
		}
	});
}

export async function expectHistory({ client }: Member, calls: Partial<LoggedCall>[]) {
	await showOlderCalls(client);
	await eventually(() => expect(client.store.value(shownCalls)).toMatchObject(calls));
	return client.store.value(shownCalls) ?? [];
}

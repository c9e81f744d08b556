import type { Unsubscribe } from "../../ports/system";
import type { CurrentCall } from "../../stores/calls";
import type { ShellParts } from "../parts";

/** The phone's sound, as calls need it. */
export interface Handset {
	/** Resolves once any recording or playback has stopped. */
	makeWay(): Promise<unknown>;
	follow(call: CurrentCall | null, isRinging: boolean): void;
}

const IDLE = { isRinging: false, isInCall: false, hasRingback: false, isSpeakerOn: false };

export function createHandset({ device, tasks }: ShellParts): Handset {
	const { telephony, audioFocus } = device;
	const actual = { ...IDLE };
	let wanted = IDLE;
	let hold: Promise<Unsubscribe> | undefined;

	function makeWay(): Promise<Unsubscribe> {
		hold ??= audioFocus.holdForCall();
		return hold;
	}

	async function apply(name: keyof typeof IDLE, set: (value: boolean) => unknown): Promise<void> {
		if (actual[name] === wanted[name]) return;
		actual[name] = wanted[name];
		await set(wanted[name]);
	}

	const adjust = tasks.chore("routing a call's sound", async () => {
		if (wanted.isRinging || wanted.isInCall) await makeWay();
		await apply("isRinging", telephony.setRinging);
		await apply("isInCall", telephony.setInCall);
		await apply("hasRingback", telephony.setRingback);
		await apply("isSpeakerOn", telephony.setSpeaker);
		if (wanted.isRinging || wanted.isInCall) return;
		const ending = hold;
		hold = undefined;
		(await ending)?.();
	});

	return {
		makeWay,
		follow(call, isRinging) {
			wanted = {
				isRinging,
				isInCall: call !== null,
				hasRingback: call?.phase === "calling",
				isSpeakerOn: call?.isSpeakerOn ?? false,
			};
			adjust();
		},
	};
}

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

	async function moveTo(target: typeof IDLE): Promise<void> {
		async function apply(name: keyof typeof IDLE, set: (value: boolean) => unknown): Promise<void> {
			if (actual[name] === target[name]) return;
			actual[name] = target[name];
			await set(target[name]);
		}
		await apply("isRinging", telephony.setRinging);
		// The tone and the speaker are changed only while sound is routed as for a call.
		if (target.isInCall) await apply("isInCall", telephony.setInCall);
		await apply("hasRingback", telephony.setRingback);
		await apply("isSpeakerOn", telephony.setSpeaker);
		await apply("isInCall", telephony.setInCall);
	}

	const adjust = tasks.chore("routing a call's sound", async () => {
		if (wanted.isRinging || wanted.isInCall) await makeWay();
		await moveTo(wanted);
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

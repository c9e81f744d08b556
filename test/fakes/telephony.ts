import type { Telephony } from "@/src/ports/telephony";

export interface FakeTelephony extends Telephony {
	state: { isRinging: boolean; isInCall: boolean; hasRingback: boolean; isSpeakerOn: boolean };
}

export function fakeTelephony(): FakeTelephony {
	const state = { isRinging: false, isInCall: false, hasRingback: false, isSpeakerOn: false };
	const record = async (change: Partial<typeof state>): Promise<void> => {
		Object.assign(state, change);
	};
	return {
		state,
		setRinging: (isRinging) => record({ isRinging }),
		setInCall: (isInCall) => record({ isInCall }),
		setRingback: (hasRingback) => record({ hasRingback }),
		setSpeaker: (isSpeakerOn) => record({ isSpeakerOn }),
	};
}

import type { Telephony } from "@/src/ports/telephony";
import { indicate } from "../indicators";

export const telephony: Telephony = {
	setRinging: (isRinging) => indicate("data-ringing", isRinging),
	setInCall: (isInCall) => indicate("data-in-call", isInCall),
	setRingback: (isOn) => indicate("data-ringback", isOn),
	setSpeaker: (isOn) => indicate("data-speaker", isOn),
};

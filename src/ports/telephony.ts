/** What makes a phone behave as a phone during a call. Each is called only when its value changes. */
export interface Telephony {
	/** The ringtone and vibration. */
	setRinging(isRinging: boolean): void;
	/** Routes sound as for a call, and keeps the screen on and the microphone live in the background. */
	setInCall(isInCall: boolean): Promise<void>;
	/** The tone that a caller hears while the other phone rings. */
	setRingback(isOn: boolean): void;
	setSpeaker(isOn: boolean): void;
}

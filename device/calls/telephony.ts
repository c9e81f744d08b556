import { RING_MS } from "@alcove/protocol/calls";
import { PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import type { Telephony } from "@/src/ports/telephony";
import { needForegroundService } from "../foreground-service";

const BUZZ_MS = 1000;
const PAUSE_MS = 2000;

/** Written out for a whole ring, because iOS plays it only once. */
const VIBRATION = [
	0,
	...Array.from({ length: RING_MS / (BUZZ_MS + PAUSE_MS) }, () => [BUZZ_MS, PAUSE_MS]).flat(),
];

async function prepareAndroid(): Promise<void> {
	await needForegroundService("call", true);
	// From Android 12, a call can't use a Bluetooth headset without this. It works either way.
	if (Number(Platform.Version) >= 31) {
		await PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT");
	}
}

export const telephony: Telephony = {
	setRinging(isRinging) {
		if (isRinging) InCallManager.startRingtone("_DEFAULT_", VIBRATION, "default", RING_MS / 1000);
		else InCallManager.stopRingtone();
	},
	async setInCall(isInCall) {
		try {
			if (Platform.OS !== "android") return;
			await (isInCall ? prepareAndroid() : needForegroundService("call", false));
		} finally {
			// This also keeps the screen on, except against an ear.
			if (isInCall) InCallManager.start({ media: "audio" });
			else InCallManager.stop();
		}
	},
	setRingback(isOn) {
		if (isOn) InCallManager.startRingback("_DTMF_");
		else InCallManager.stopRingback();
	},
	setSpeaker(isOn) {
		// @ts-expect-error The types omit null, "the usual route". False would bypass a headset.
		InCallManager.setForceSpeakerphoneOn(isOn || null);
		if (Platform.OS !== "ios") return;
		// Otherwise a hand near the top of the screen would blank a video call.
		if (isOn) InCallManager.stopProximitySensor();
		else InCallManager.startProximitySensor();
	},
};

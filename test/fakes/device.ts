import { headlessPorts } from "@/dev/headless/ports";
import { openPushGateway } from "@/device/push-gateway";
import type { Device } from "@/src/ports/device";
import type { HapticKind } from "@/src/ports/interaction";
import { type FakeMedia, fakeMedia } from "./media";
import { type FakeNotifier, fakeNotifier } from "./notifier";
import {
	type FakeBiometrics,
	type FakeClock,
	type FakeLifecycle,
	type FakeSecrets,
	fakeBiometrics,
	fakeClock,
	fakeLifecycle,
	fakeSecrets,
} from "./system";
import { type FakeTelephony, fakeTelephony } from "./telephony";
import { FakeWebRtc } from "./webrtc";

/** What the app has done to the phone, and what the phone will hand it next. */
interface PhoneState {
	isCaptureBlocked: boolean;
	isConnectedInBackground: boolean;
	clipboard: string;
	shared: string[];
	haptics: HapticKind[];
	openedUrls: string[];
	timesSettingsOpened: number;
	/** What the avatar picker returns. Null cancels it. */
	photo: string | null;
	logged: string[];
}

/** A phone that a test controls. Its storage and secrets outlive any app that is started on it. */
export interface FakeDevice extends Omit<Device, keyof FakeMedia>, FakeMedia {
	serverUrl: string;
	clock: FakeClock;
	lifecycle: FakeLifecycle;
	secrets: FakeSecrets;
	biometrics: FakeBiometrics;
	notifier: FakeNotifier;
	telephony: FakeTelephony;
	webrtc: FakeWebRtc;
	state: PhoneState;
}

export async function createFakeDevice({
	serverUrl,
	platform = "android",
}: Pick<FakeDevice, "serverUrl"> & Partial<Pick<Device, "platform">>): Promise<FakeDevice> {
	const ports = await headlessPorts(serverUrl);
	const state: PhoneState = {
		isCaptureBlocked: false,
		isConnectedInBackground: false,
		clipboard: "",
		shared: [],
		haptics: [],
		openedUrls: [],
		timesSettingsOpened: 0,
		photo: null,
		logged: [],
	};

	async function record(change: Partial<PhoneState>): Promise<void> {
		Object.assign(state, change);
	}

	const backgroundConnection = {
		start: () => record({ isConnectedInBackground: true }),
		stop: () => record({ isConnectedInBackground: false }),
	};

	return {
		...ports,
		...fakeMedia(),
		allowsHttp: true,
		platform,
		state,
		clock: fakeClock(),
		lifecycle: fakeLifecycle(),
		secrets: fakeSecrets(ports.secrets),
		biometrics: fakeBiometrics(),
		notifier: fakeNotifier(),
		telephony: fakeTelephony(),
		webrtc: new FakeWebRtc(),
		openPushGateway,
		backgroundConnection: platform === "android" ? backgroundConnection : null,
		screenGuard: { setCaptureBlocked: (isCaptureBlocked) => record({ isCaptureBlocked }) },
		clipboard: { copy: (clipboard) => record({ clipboard }), paste: async () => state.clipboard },
		sharing: { shareText: (text) => record({ shared: [...state.shared, text] }) },
		haptics: { play: (kind) => state.haptics.push(kind) },
		launcher: {
			openUrl: (url) => record({ openedUrls: [...state.openedUrls, url] }),
			openSettings: () => record({ timesSettingsOpened: state.timesSettingsOpened + 1 }),
		},
		avatarPicker: { pick: async () => state.photo },
		log: (level, line) => state.logged.push(`${level} ${line}`),
	};
}

import { runExpo } from "@/scripts/expo";

const introspected = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));
const { ios, android } = introspected._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

describe("Android", () => {
	test("asks only for the permissions in use", () => {
		const entries: { $: Record<string, string> }[] = manifest["uses-permission"];
		const asked = entries
			.filter(({ $ }) => $["tools:node"] !== "remove")
			.map(({ $ }) => $["android:name"]?.replace("android.permission.", ""));
		expect(asked.sort()).toEqual([
			"ACCESS_NETWORK_STATE",
			"BLUETOOTH",
			"BLUETOOTH_CONNECT",
			"CAMERA",
			"FOREGROUND_SERVICE",
			"FOREGROUND_SERVICE_MICROPHONE",
			"FOREGROUND_SERVICE_REMOTE_MESSAGING",
			"INTERNET",
			"MODIFY_AUDIO_SETTINGS",
			"RECORD_AUDIO",
			"USE_BIOMETRIC",
			"USE_FINGERPRINT",
			"VIBRATE",
			"WAKE_LOCK",
		]);
	});

	test("allows neither backups nor cleartext traffic", () => {
		expect(application.$).toMatchObject({
			"android:allowBackup": "false",
			"android:usesCleartextTraffic": "false",
		});
	});

	test("declares one foreground service, for the background connection and for calls", () => {
		expect(application.service).toMatchObject([
			{ $: { "android:foregroundServiceType": "remoteMessaging|microphone" } },
		]);
	});
});

describe("iOS", () => {
	test("asks only for the permissions in use, each with its reason", () => {
		const reasons = Object.entries(ios.infoPlist).filter(([key]) =>
			key.endsWith("UsageDescription"),
		);
		expect(Object.fromEntries(reasons)).toEqual({
			NSFaceIDUsageDescription: expect.stringMatching(/^Alcove uses/),
			NSCameraUsageDescription: expect.stringMatching(/^Alcove uses/),
			NSMicrophoneUsageDescription: expect.stringMatching(/^Alcove uses/),
			NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Alcove uses/),
			NSPhotoLibraryUsageDescription: expect.stringMatching(/^Alcove uses/),
			// The development client strips its own entry from a release build.
			NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
		});
	});

	test("keeps a call's sound going in the background", () => {
		expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
	});

	test("has no entitlements, so no push service", () => {
		expect(ios.entitlements).toEqual({});
	});

	test("allows no cleartext traffic to the internet", () => {
		expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
	});
});

import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

// Android 14 refuses a foreground service with no type, and stops `dataSync` after six hours.
const FOREGROUND_SERVICE = {
	"android:name": "com.asterinet.react.bgactions.RNBackgroundActionsTask",
	"android:foregroundServiceType": "remoteMessaging|microphone",
};

const UNWANTED_SERVICES = [
	// The QR scanner, ML Kit, reports its use to Google. Without this its reports have nowhere to go.
	"com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
	// Screen sharing.
	"com.oney.WebRTCModule.MediaProjectionService",
];

const SERVICES = [
	FOREGROUND_SERVICE,
	...UNWANTED_SERVICES.map((name) => ({ "android:name": name, "tools:node": "remove" })),
];

/** Overrides the services that libraries declare. */
const withAndroidServices: ConfigPlugin = (config) =>
	withAndroidManifest(config, (manifest) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
		const names = SERVICES.map((service) => service["android:name"]);
		const others = application.service?.filter(({ $ }) => !names.includes($["android:name"])) ?? [];
		application.service = [...others, ...SERVICES.map(($) => ({ $ }))];
		return manifest;
	});

export default withAndroidServices;

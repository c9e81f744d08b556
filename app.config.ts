import type { ExpoConfig } from "expo/config";

const APP_ID = "app.alcove.messenger";
const DEEP_GREEN = "#06301F";

// expo-notifications brings these, for numbers on the app's icon, which Alcove never sets.
const LAUNCHER_BADGES = [
	"android.permission.READ_APP_BADGE",
	"com.anddoes.launcher.permission.UPDATE_COUNT",
	"com.htc.launcher.permission.READ_SETTINGS",
	"com.htc.launcher.permission.UPDATE_SHORTCUT",
	"com.huawei.android.launcher.permission.CHANGE_BADGE",
	"com.huawei.android.launcher.permission.READ_SETTINGS",
	"com.huawei.android.launcher.permission.WRITE_SETTINGS",
	"com.majeur.launcher.permission.UPDATE_BADGE",
	"com.oppo.launcher.permission.READ_SETTINGS",
	"com.oppo.launcher.permission.WRITE_SETTINGS",
	"com.sec.android.provider.badge.permission.READ",
	"com.sec.android.provider.badge.permission.WRITE",
	"com.sonyericsson.home.permission.BROADCAST_BADGE",
	"com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
	"me.everything.badger.permission.BADGE_COUNT_READ",
	"me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const config: ExpoConfig = {
	name: "Alcove",
	slug: "alcove",
	scheme: "alcove",
	platforms: ["ios", "android"],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	experiments: { reactCompiler: true },
	ios: {
		bundleIdentifier: APP_ID,
		infoPlist: {
			// The local network is for development builds. A release accepts only an https server.
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
			NSLocalNetworkUsageDescription:
				"Alcove uses the local network to reach a server, or someone you call, on the same Wi-Fi.",
			// A call goes on when the user leaves the app.
			UIBackgroundModes: ["audio"],
		},
	},
	android: {
		package: APP_ID,
		allowBackup: false,
		adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: DEEP_GREEN },
		// For calls and the background connection. Libraries bring the rest; docs/phone.md has each.
		permissions: [
			"BLUETOOTH_CONNECT",
			"FOREGROUND_SERVICE",
			"FOREGROUND_SERVICE_MICROPHONE",
			"FOREGROUND_SERVICE_REMOTE_MESSAGING",
			"WAKE_LOCK",
		],
		blockedPermissions: [
			"android.permission.ACCESS_WIFI_STATE",
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.READ_MEDIA_IMAGES",
			"android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
			"android.permission.RECEIVE_BOOT_COMPLETED",
			"android.permission.SYSTEM_ALERT_WINDOW",
			"android.permission.WRITE_EXTERNAL_STORAGE",
			"com.google.android.c2dm.permission.RECEIVE",
			"com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
			...LAUNCHER_BADGES,
		],
	},
	plugins: [
		// First, so that it runs after expo-notifications: a plugin's edits apply in reverse order.
		"./plugins/no-apple-push.ts",
		"./plugins/no-ios-backup.ts",
		"./plugins/android-services.ts",
		["expo-router", { sitemap: false }],
		"expo-secure-store",
		"@config-plugins/react-native-webrtc",
		["expo-dev-client", { addGeneratedScheme: false }],
		["expo-build-properties", { android: { usesCleartextTraffic: false } }],
		["expo-notifications", { icon: "./assets/notification-icon.png", color: DEEP_GREEN }],
		[
			"expo-local-authentication",
			{ faceIDPermission: "Alcove uses Face ID to unlock without your PIN." },
		],
		[
			"expo-image-picker",
			{ photosPermission: "Alcove uses only the photos that you choose, to send or as a picture." },
		],
		[
			"expo-camera",
			{ cameraPermission: "Alcove uses the camera for photos, video calls and QR codes." },
		],
		[
			"expo-audio",
			{
				microphonePermission: "Alcove uses the microphone for calls and voice notes.",
				enableBackgroundPlayback: false,
			},
		],
		[
			"expo-media-library",
			{
				savePhotosPermission: "Alcove uses your gallery to keep the photos that you save.",
				granularPermissions: [],
			},
		],
		[
			"expo-splash-screen",
			{
				image: "./assets/splash-icon.png",
				imageWidth: 160,
				backgroundColor: "#FFFFFF",
				dark: { image: "./assets/splash-icon-dark.png", backgroundColor: "#000000" },
			},
		],
	],
};

export default config;

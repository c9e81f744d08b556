import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { clipboard, launcher } from "@/device/interaction";
import { clock, lifecycle, log, network, randomBytes } from "@/device/system";
import type { Device } from "@/src/ports/device";
import { biometrics } from "./stand-ins/biometrics";
import { telephony } from "./stand-ins/calls/telephony";
import { webrtc } from "./stand-ins/calls/webrtc";
import { backgroundConnection, screenGuard } from "./stand-ins/indicators";
import { createBrowserMedia } from "./stand-ins/media";
import { createNotificationPermission } from "./stand-ins/notification-permission";
import { createNotifier } from "./stand-ins/notifier";
import { openFakePushGateway } from "./stand-ins/push-gateway";
import { createSecrets } from "./stand-ins/secrets";
import { sharing } from "./stand-ins/sharing";
import { loadSodium } from "./stand-ins/sodium";
import { tabSetting } from "./tab-setting";

const SERVER_PORT = process.env.EXPO_PUBLIC_SERVER_PORT ?? 4000;

/** The phone's own adapters where they work in a browser, and stand-ins for the rest. */
export async function createBrowserDevice(): Promise<Device> {
	const name = tabSetting("device") ?? "first";
	const platform = tabSetting("os") === "ios" ? "ios" : "android";
	const permission = createNotificationPermission(name, tabSetting("notifications") === "denied");

	return {
		platform,
		serverUrl: tabSetting("server") ?? `http://${location.hostname}:${SERVER_PORT}`,
		allowsHttp: true,
		sodium: await loadSodium(),
		randomBytes,
		openStorage: (database) => createAsyncStorage(`${name}/${database}`),
		network,
		webrtc,
		telephony,
		clock,
		log,
		lifecycle,
		clipboard,
		...createBrowserMedia(name, { ...launcher, openSettings: permission.openSettings }),
		secrets: createSecrets(name),
		biometrics,
		screenGuard,
		notifier: createNotifier(permission),
		openPushGateway: openFakePushGateway,
		backgroundConnection: platform === "android" ? backgroundConnection : null,
		sharing,
		haptics: { play() {} },
	};
}

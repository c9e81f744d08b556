import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { mountApp } from "@/components/root";
import { backgroundConnection } from "@/device/background-connection";
import { biometrics } from "@/device/biometrics";
import { telephony } from "@/device/calls/telephony";
import { webrtc } from "@/device/calls/webrtc";
import { clipboard, haptics, launcher, sharing } from "@/device/interaction";
import { withLargeBatches } from "@/device/large-batches";
import { mediaPorts } from "@/device/media";
import { createNotifier } from "@/device/notifier";
import { openPushGateway } from "@/device/push-gateway";
import { screenGuard } from "@/device/screen-guard";
import { secrets } from "@/device/secrets";
import { serverUrlFor } from "@/device/server-url";
import { sodium } from "@/device/sodium";
import { clock, lifecycle, log, network, randomBytes } from "@/device/system";
import { views } from "@/device/views";
import type { Device } from "@/src/ports/device";

const isAndroid = Platform.OS === "android";

const device: Device = {
	platform: isAndroid ? "android" : "ios",
	serverUrl: serverUrlFor({
		configuredUrl: process.env.EXPO_PUBLIC_SERVER_URL,
		bundlerAddress: Constants.expoConfig?.hostUri,
	}),
	allowsHttp: __DEV__,
	sodium,
	randomBytes,
	openStorage: (name) => withLargeBatches(createAsyncStorage(name)),
	secrets,
	network,
	webrtc,
	telephony,
	clock,
	log,
	lifecycle,
	biometrics,
	screenGuard,
	notifier: createNotifier(),
	openPushGateway,
	backgroundConnection: isAndroid ? backgroundConnection : null,
	clipboard,
	sharing,
	haptics,
	launcher,
	...mediaPorts,
};

mountApp(device, views);

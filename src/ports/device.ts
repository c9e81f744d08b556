import type { SealedFiles } from "./files";
import type { AvatarPicker, Clipboard, Haptics, Launcher, Sharing } from "./interaction";
import type { MediaPorts } from "./media";
import type { BackgroundConnection, Notifier, PushGateway, WakeSource } from "./notifications";
import type { Biometrics, ScreenGuard } from "./protection";
import type { Sodium } from "./sodium";
import type { KeyValueStorage, SecretStorage } from "./storage";
import type { Clock, Lifecycle, LogSink, NetworkMonitor } from "./system";
import type { Telephony } from "./telephony";
import type { WebRtc } from "./webrtc";

/** What one profile's messenger needs, with or without a screen. */
export interface ClientPorts {
	serverUrl: string;
	sodium: Sodium;
	/** For ids only. Keys and nonces come from sodium. */
	randomBytes(length: number): Uint8Array;
	openStorage(name: string): KeyValueStorage;
	openSealedFiles(folder: string): SealedFiles;
	secrets: SecretStorage;
	network: NetworkMonitor;
	webrtc: WebRtc;
	clock: Clock;
	log: LogSink;
}

/** All that an entry point hands to the app. */
export interface Device extends Omit<ClientPorts, "serverUrl">, MediaPorts {
	/** Where new profiles go unless the user names a server. A build without one asks. */
	serverUrl: string | null;
	/** Only a development build may talk to a server without HTTPS. */
	allowsHttp: boolean;
	platform: "ios" | "android";
	lifecycle: Lifecycle;
	biometrics: Biometrics;
	screenGuard: ScreenGuard;
	notifier: Notifier;
	openPushGateway(ownConnection: WakeSource): PushGateway;
	/** Null where the system allows no such thing, as on iOS. */
	backgroundConnection: BackgroundConnection | null;
	clipboard: Clipboard;
	sharing: Sharing;
	haptics: Haptics;
	telephony: Telephony;
	launcher: Launcher;
	avatarPicker: AvatarPicker;
}

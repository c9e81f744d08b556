import type { IceServer } from "@alcove/protocol/calls";

// The part of the W3C interfaces that react-native-webrtc has too.

/** Sound or pictures, from this device or from someone else's. */
export interface MediaTrack {
	readonly kind: string;
	enabled: boolean;
	getSettings(): { width?: number; height?: number };
}

/** Tracks that are played in step. */
export interface Stream {
	readonly id: string;
}

/** An open microphone or camera. */
export interface Capture {
	track: MediaTrack;
	stream: Stream;
	release(): void;
}

export type Facing = "user" | "environment";

export type CaptureRequest =
	| { audio: true }
	| { video: { facingMode: Facing; width: number; height: number; frameRate: number } };

export interface Description {
	type: "offer" | "answer";
	sdp: string;
}

export interface Candidate {
	candidate: string;
	sdpMid?: string | null;
	sdpMLineIndex?: number | null;
}

export interface Encoding {
	maxBitrate?: number | null;
	maxFramerate?: number | null;
	scaleResolutionDownBy?: number | null;
}

export interface Sender {
	replaceTrack(track: MediaTrack | null): Promise<void>;
	getParameters(): { encodings: Encoding[] };
	setParameters(parameters: { encodings: Encoding[] }): Promise<void>;
}

export interface Route {
	iceServers: IceServer[];
	iceTransportPolicy: "all" | "relay";
	bundlePolicy: "max-bundle";
}

export interface PeerConnection {
	readonly connectionState: string;
	addEventListener(type: "connectionstatechange", listener: () => void): void;
	addEventListener(
		type: "icecandidate",
		listener: (event: { candidate: Candidate | null }) => void,
	): void;
	addEventListener(
		type: "track",
		listener: (event: { track: MediaTrack | null; streams: readonly Stream[] }) => void,
	): void;
	addTrack(track: MediaTrack, stream: Stream): Sender;
	addTransceiver(kind: "video", options: { direction: "recvonly" }): void;
	createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
	createAnswer(): Promise<{ sdp?: string }>;
	setLocalDescription(description: Description): Promise<void>;
	setRemoteDescription(description: Description): Promise<void>;
	addIceCandidate(candidate: Candidate): Promise<void>;
	setConfiguration(route: Route): void;
	getStats(track?: MediaTrack | null): Promise<{ forEach(visit: (report: unknown) => void): void }>;
	close(): void;
}

export interface WebRtc {
	/** The sound that the connection receives is played without more ado. */
	connect(route: Route): PeerConnection;
	capture(request: CaptureRequest): Promise<Capture>;
}

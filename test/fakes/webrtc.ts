import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import type {
	Candidate,
	CaptureRequest,
	Description,
	Encoding,
	MediaTrack,
	PeerConnection,
	Route,
	Sender,
	WebRtc,
} from "@/src/ports/webrtc";

function fakeTrack(kind: string): MediaTrack {
	return { kind, enabled: true, getSettings: () => ({ width: 1280, height: 720 }) };
}

class FakeSender implements Sender {
	encoding: Encoding = {};

	constructor(public track: MediaTrack | null) {}

	async replaceTrack(track: MediaTrack | null): Promise<void> {
		this.track = track;
	}

	getParameters(): { encodings: Encoding[] } {
		return { encodings: [{ ...this.encoding }] };
	}

	async setParameters({ encodings }: { encodings: Encoding[] }): Promise<void> {
		this.encoding = { ...encodings[0] };
	}
}

/**
 * Carries no media, but is as strict about order as a real one: it connects only after an offer,
 * an answer and a candidate of the peer's present ICE generation. An answer sends only the kinds of
 * media that its offer had room for.
 */
class FakeConnection implements PeerConnection {
	connectionState = "new";
	readonly senders = new Map<string, FakeSender>();
	readonly #events = new EventEmitter();
	readonly #receivedKinds = new Set<string>();
	readonly #wantedKinds = new Set<string>();
	#remoteKinds: string[] = [];
	#generation: string = randomUUID();
	#remoteGeneration: string | undefined;
	#deadGeneration: string | undefined;
	#isAwaitingAnswer = false;

	constructor(
		public route: Route,
		private readonly device: FakeWebRtc,
	) {}

	addEventListener(type: string, listener: (event: never) => void): void {
		this.#events.on(type, (event) => listener(event as never));
	}

	addTrack(track: MediaTrack): Sender {
		const sender = new FakeSender(track);
		this.senders.set(track.kind, sender);
		this.#wantedKinds.add(track.kind);
		return sender;
	}

	addTransceiver(kind: string): void {
		this.#wantedKinds.add(kind);
	}

	async createOffer({ iceRestart }: { iceRestart: boolean }): Promise<{ sdp: string }> {
		if (iceRestart) this.#generation = randomUUID();
		return this.#describe([...this.#wantedKinds]);
	}

	async createAnswer(): Promise<{ sdp: string }> {
		return this.#describe(this.#remoteKinds);
	}

	#describe(kinds: string[]): { sdp: string } {
		const sent = kinds.filter((kind) => this.senders.has(kind));
		return { sdp: JSON.stringify([this.#generation, kinds, sent]) };
	}

	async setLocalDescription({ type }: Description): Promise<void> {
		this.#isAwaitingAnswer = type === "offer";
		this.#events.emit("icecandidate", { candidate: { candidate: this.#generation, sdpMid: "0" } });
	}

	async setRemoteDescription({ type, sdp }: Description): Promise<void> {
		if ((type === "answer") !== this.#isAwaitingAnswer) throw new Error(`Unexpected ${type}`);
		this.#isAwaitingAnswer = false;
		const [generation, kinds, sent]: [string, string[], string[]] = JSON.parse(sdp);
		this.#remoteKinds = kinds;
		if (type === "offer" && generation !== this.#remoteGeneration) this.#generation = randomUUID();
		this.#remoteGeneration = generation;
		for (const kind of sent.filter((each) => !this.#receivedKinds.has(each))) {
			this.#receivedKinds.add(kind);
			this.#events.emit("track", { track: fakeTrack(kind), streams: [{ id: randomUUID() }] });
		}
	}

	async addIceCandidate({ candidate }: Candidate): Promise<void> {
		if (candidate !== this.#remoteGeneration) throw new Error("No description for the candidate");
		if (this.device.isReachable && candidate !== this.#deadGeneration) this.#become("connected");
	}

	setConfiguration(route: Route): void {
		this.route = route;
	}

	async getStats(): Promise<unknown[]> {
		return [];
	}

	close(): void {
		this.connectionState = "closed";
	}

	/** Stays down until ICE is restarted. */
	drop(): void {
		this.#deadGeneration = this.#remoteGeneration;
		this.#become("disconnected");
	}

	#become(state: string): void {
		if (this.connectionState === "closed") return;
		this.connectionState = state;
		this.#events.emit("connectionstatechange");
	}
}

export class FakeWebRtc implements WebRtc {
	/** Every one ever made. */
	readonly connections: FakeConnection[] = [];
	/** What is open now: "microphone", "user" or "environment". */
	readonly inUse: string[] = [];
	/** What fails to open. */
	readonly broken = new Set<string>();
	/** When false, no candidate works. */
	isReachable = true;

	connect(route: Route): PeerConnection {
		const connection = new FakeConnection(route, this);
		this.connections.push(connection);
		return connection;
	}

	async capture(request: CaptureRequest): ReturnType<WebRtc["capture"]> {
		const source = "audio" in request ? "microphone" : request.video.facingMode;
		if (this.broken.has(source)) throw new Error("Can't open it");
		this.inUse.push(source);
		return {
			track: fakeTrack("audio" in request ? "audio" : "video"),
			stream: { id: randomUUID() },
			release: () => void this.inUse.splice(this.inUse.indexOf(source), 1),
		};
	}
}

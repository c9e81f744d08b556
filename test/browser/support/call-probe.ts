import type { JSHandle } from "@playwright/test";
import type { Phone } from "./phone";

interface Seen {
	connections: Set<RTCPeerConnection>;
	tracks: MediaStreamTrack[];
}

/** What one connection has carried so far. */
export interface Traffic {
	/** When it was read, in milliseconds. */
	time: number;
	framesDecoded: number;
	audioEnergy: number;
	/** With RTP and DTLS headers, but not those of UDP and IP. */
	bytesSent: number;
	packetsSent: number;
	sentLines: number;
	/** The most that its senders may send, in bits a second. */
	ceiling: number;
	/** Of the pair in use: this side's, then the other's. */
	candidateTypes: string[];
	/** It changes when ICE restarts. */
	iceUsername: string;
}

/** Looks at the browser's WebRTC from underneath the app. */
export interface CallProbe {
	traffic(): Promise<Traffic[]>;
	/** "audio" for each open microphone and "video" for each open camera. */
	inUse(): Promise<string[]>;
	/** The types of all candidates that the others have sent this phone. */
	candidatesHeard(): Promise<string[]>;
	/** The time at which someone else's sound next starts to play. */
	nextSound(): Promise<JSHandle<{ reached: Promise<number> }>>;
}

/** To save CPU, it also keeps the phone's picture small unless told not to. */
export async function probeCalls({ page }: Phone, isFullSize = false): Promise<CallProbe> {
	const seen = await page.evaluateHandle((keepsSize): Seen => {
		const found: Seen = { connections: new Set(), tracks: [] };
		const { addTrack } = RTCPeerConnection.prototype;
		RTCPeerConnection.prototype.addTrack = function (track, ...streams) {
			found.connections.add(this);
			return addTrack.call(this, track, ...streams);
		};

		const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
		navigator.mediaDevices.getUserMedia = async (request) => {
			const small = { video: { width: 160, height: 120, frameRate: 8 } };
			const stream = await capture(request?.video && !keepsSize ? small : request);
			found.tracks.push(...stream.getTracks());
			return stream;
		};
		return found;
	}, isFullSize);

	return {
		traffic: () => seen.evaluate(readTraffic),
		nextSound: () => seen.evaluateHandle(listenForSound),
		inUse: () =>
			seen.evaluate(({ tracks }) =>
				tracks.filter(({ readyState }) => readyState === "live").map(({ kind }) => kind),
			),
		candidatesHeard: () =>
			seen.evaluate(({ connections }) =>
				[...connections].flatMap(
					({ remoteDescription }) => remoteDescription?.sdp.match(/(?<= typ )\w+/g) ?? [],
				),
			),
	};
}

function listenForSound({ connections }: Seen): { reached: Promise<number> } {
	const isPlaying = (receiver: RTCRtpReceiver): boolean =>
		receiver.track.kind === "audio" && receiver.getSynchronizationSources().length > 0;
	connections.clear();
	const reached = new Promise<number>((resolve) => {
		const timer = setInterval(() => {
			if (![...connections].some((each) => each.getReceivers().some(isPlaying))) return;
			clearInterval(timer);
			resolve(performance.timeOrigin + performance.now());
		}, 5);
	});
	return { reached };
}

function readTraffic({ connections }: Seen): Promise<Traffic[]> {
	const open = [...connections].filter(({ connectionState }) => connectionState !== "closed");
	return Promise.all(
		open.map(async (connection) => {
			const stats = await connection.getStats();
			const find = (type: string, kind?: string) =>
				[...stats.values()].find((report) => report.type === type && report.kind === kind);
			const transport = find("transport");
			const pair = stats.get(transport?.selectedCandidatePairId);
			return {
				time: transport?.timestamp ?? 0,
				framesDecoded: find("inbound-rtp", "video")?.framesDecoded ?? 0,
				audioEnergy: find("inbound-rtp", "audio")?.totalAudioEnergy ?? 0,
				bytesSent: transport?.bytesSent ?? 0,
				packetsSent: transport?.packetsSent ?? 0,
				sentLines: find("outbound-rtp", "video")?.frameHeight ?? 0,
				ceiling: connection
					.getSenders()
					.flatMap((sender) => sender.getParameters().encodings)
					.reduce((sum, { maxBitrate = Number.POSITIVE_INFINITY }) => sum + maxBitrate, 0),
				candidateTypes: [pair?.localCandidateId, pair?.remoteCandidateId].map(
					(id) => stats.get(id)?.candidateType,
				),
				iceUsername: transport?.iceLocalUsernameFragment,
			};
		}),
	);
}

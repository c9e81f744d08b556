import type { Capture, Encoding, MediaTrack, Route, Sender } from "../ports/webrtc";
import { type CallPeer, callPeers } from "../stores/calls";
import { takeTurns } from "../support/turns";
import type { CallContext } from "./context";
import { watchHealth } from "./health";
import { negotiate } from "./negotiation";
import { audioEncoding, videoEncoding } from "./quality";
import { openSignalling, type Pairing } from "./signalling";
import { watchSpeaking } from "./speaking";

/** What the user sends to everyone. */
export interface Outgoing {
	microphone: Capture;
	video: MediaTrack | null;
	peerCount: number;
}

interface PeerLinkOptions extends Pairing {
	outgoing: Readonly<Outgoing>;
	route(): Route;
	report(fields: Partial<CallPeer>): void;
}

/** The media connection to one other participant. */
export interface PeerLink {
	receive(box: string): void;
	/** Brings the connection into line with `outgoing` and the peer's camera. The first opens it. */
	adjust(): Promise<void>;
	announceMute(): void;
	restart(): void;
}

const LIMITS = ["maxBitrate", "maxFramerate", "scaleResolutionDownBy"] as const;

async function limit(sender: Sender, encoding: Encoding): Promise<void> {
	const parameters = sender.getParameters();
	const isSet = (each: Encoding): boolean =>
		LIMITS.every((key) => (each[key] ?? undefined) === encoding[key]);
	// Also true of a phone's sender that hasn't been negotiated, since it has no encodings.
	if (parameters.encodings.every(isSet)) return;
	for (const each of parameters.encodings) Object.assign(each, encoding);
	await sender.setParameters(parameters);
}

/** It lasts until the context's tasks are stopped. */
export function openPeerLink(context: CallContext, options: PeerLinkOptions): PeerLink {
	const { store, tasks, webrtc, videos, newId, log } = context;
	const { outgoing, route, report } = options;
	const { microphone } = outgoing;
	// The newcomer offers, so that the first offer follows Accept without another round trip.
	const isOfferer = options.ownSeat > options.peerSeat;

	const connection = webrtc.connect(route());
	tasks.onStop(() => connection.close());
	const signalling = openSignalling(context, options, () => !microphone.track.enabled);
	const negotiation = negotiate(tasks, connection, isOfferer, signalling.send);
	const audioSender = connection.addTrack(microphone.track, microphone.stream);
	let videoSender: Sender | undefined;
	let sentVideo: MediaTrack | null = null;
	let carriesVideo = false;
	let needsRound = true;

	const inTurn = takeTurns();
	const closed = new Promise<void>((resolve) => tasks.onStop(resolve));
	/** Never rejects. It also ends when the link does, since a closed connection answers nothing. */
	const step = (work: () => Promise<void>): Promise<void> => {
		const done = inTurn(async () => (tasks.isStopped ? undefined : work()));
		tasks.detach("connecting a call", done);
		return Promise.race([done.catch(() => undefined), closed]);
	};

	async function applyLimits(): Promise<void> {
		await limit(audioSender, audioEncoding(outgoing.peerCount));
		if (!videoSender || !sentVideo) return;
		const { width = 0, height = 0 } = sentVideo.getSettings();
		await limit(videoSender, videoEncoding(outgoing.peerCount, Math.min(width, height)));
	}

	async function sendVideo(): Promise<void> {
		if (sentVideo === outgoing.video) return;
		sentVideo = outgoing.video;
		if (videoSender || !sentVideo) return videoSender?.replaceTrack(sentVideo);
		videoSender = connection.addTrack(sentVideo, microphone.stream);
		carriesVideo = needsRound = true;
	}

	/** An answer can't add video to an offer. One without it is far quicker to set up. */
	function makeRoomForVideo(): void {
		if (!isOfferer || carriesVideo || !store.get(callPeers, options.peer.id)?.hasCamera) return;
		connection.addTransceiver("video", { direction: "recvonly" });
		carriesVideo = needsRound = true;
	}

	function restart(): void {
		void step(() => {
			connection.setConfiguration(route());
			return negotiation.renew(true);
		});
	}

	connection.addEventListener("track", ({ track, streams: [stream] }) => {
		if (track?.kind === "audio") {
			watchSpeaking(tasks, connection, track, (isSpeaking) => report({ isSpeaking }));
		} else if (stream) {
			const videoId = newId();
			videos.set(videoId, stream);
			tasks.onStop(() => videos.delete(videoId));
			report({ videoId });
		}
	});
	watchHealth(context, connection, (link) => report({ link }), restart);

	return {
		receive(box) {
			const packet = signalling.open(box);
			if (!packet) return log.warn("a call signal was refused");
			report({ isMuted: packet.isMuted });
			for (const signal of packet.signals) {
				void step(async () => {
					// Either may restart ICE, which needs relay credentials that are still good.
					const mayRestart =
						signal.type === "renew" || (signal.type === "offer" && signal.round > 1);
					if (mayRestart) connection.setConfiguration(route());
					await negotiation.receive(signal);
					if ("sdp" in signal) await applyLimits();
				});
			}
		},
		adjust: () =>
			step(async () => {
				await sendVideo();
				makeRoomForVideo();
				if (needsRound) await negotiation.renew(false);
				needsRound = false;
				await applyLimits();
			}),
		announceMute: () => signalling.send(),
		restart,
	};
}

import type { BoxedSignal, CallView, IceServer, Participant } from "@alcove/protocol/calls";
import type { Capture, MediaTrack, Route } from "../ports/webrtc";
import { alwaysRelay, type CallPeer, callPeers, serverHasRelay } from "../stores/calls";
import { othersIn } from "../stores/participants";
import type { Person } from "../stores/people";
import type { Tasks } from "../support/tasks";
import type { CallContext } from "./context";
import { type Outgoing, openPeerLink, type PeerLink } from "./peer-link";

/** A connection to each other participant. It keeps `callPeers` true. */
export interface Mesh {
	follow(view: CallView, ownSeat: number): void;
	receive(signal: BoxedSignal): void;
	setIceServers(iceServers: IceServer[]): void;
	/** Resolves once no connection holds the track that it replaces. */
	sendVideo(track: MediaTrack | null): Promise<void>;
	setMuted(isMuted: boolean): void;
	restart(): void;
}

interface Place {
	/** What the link was opened for. If that changes, it is opened anew. */
	terms: string;
	tasks: Tasks;
	link: PeerLink | undefined;
}

export function createMesh(
	context: CallContext,
	microphone: Capture,
	firstIceServers: IceServer[],
): Mesh {
	const { store, identity } = context;
	const places = new Map<string, Place>();
	const outgoing: Outgoing = { microphone, video: null, peerCount: 0 };
	// Fixed at what the screen said when the call began, whatever the server says later.
	const hasRelay = store.value(serverHasRelay);
	let iceServers = firstIceServers;

	const links = (): PeerLink[] => [...places.values()].flatMap(({ link }) => link ?? []);

	function update(userId: string, fields: Partial<CallPeer>): void {
		const peer = store.get(callPeers, userId);
		if (peer) store.put(callPeers, userId, { ...peer, ...fields });
	}

	function policyFor({ isContact, isBlocked }: Person): Route["iceTransportPolicy"] {
		const isStranger = !isContact || isBlocked;
		return store.value(alwaysRelay) || (isStranger && hasRelay) ? "relay" : "all";
	}

	function seat(
		{ callId, conversationId }: CallView,
		ownSeat: number,
		participant: Participant,
		peer: Person | undefined,
	): Omit<Place, "terms"> {
		const { userId } = participant;
		const tasks = context.tasks.branch();
		const quiet = { isMuted: false, isSpeaking: false, videoId: null };
		store.put(callPeers, userId, { ...participant, ...quiet, link: peer ? "connecting" : "held" });
		tasks.onStop(() => store.put(callPeers, userId, undefined));
		if (!peer) return { tasks, link: undefined };

		const iceTransportPolicy = policyFor(peer);
		const link = openPeerLink(
			{ ...context, tasks },
			{
				callId,
				conversationId,
				peer,
				ownSeat,
				peerSeat: participant.seat,
				outgoing,
				route: () => ({ iceServers, iceTransportPolicy, bundlePolicy: "max-bundle" }),
				report(fields) {
					if (!tasks.isStopped) update(userId, fields);
				},
			},
		);
		return { tasks, link };
	}

	async function adjust(): Promise<void> {
		await Promise.all(links().map((link) => link.adjust()));
	}

	function follow(view: CallView, ownSeat: number): void {
		const others = view.participants.filter(({ userId }) => userId !== identity.id);
		// The roster decides, so a server can't seat a listener of its own.
		const trusted = othersIn(store, view.conversationId).filter((each) => !each.changedKey);

		for (const [userId, { tasks }] of places) {
			if (others.some((other) => other.userId === userId)) continue;
			tasks.stop();
			places.delete(userId);
		}
		for (const participant of others) {
			const { userId, hasCamera } = participant;
			const peer = trusted.find(({ id }) => id === userId);
			const terms = [ownSeat, participant.seat, peer?.publicKey].join();
			if (places.get(userId)?.terms !== terms) {
				places.get(userId)?.tasks.stop();
				places.set(userId, { terms, ...seat(view, ownSeat, participant, peer) });
			}
			update(userId, { hasCamera });
		}
		outgoing.peerCount = others.length;
		void adjust();
	}

	return {
		follow,
		receive: ({ senderId, box }) => places.get(senderId)?.link?.receive(box),
		setIceServers(fresh) {
			iceServers = fresh;
		},
		sendVideo(track) {
			outgoing.video = track;
			return adjust();
		},
		setMuted(isMuted) {
			if (microphone.track.enabled !== isMuted) return;
			microphone.track.enabled = !isMuted;
			for (const link of links()) link.announceMute();
		},
		restart() {
			for (const link of links()) link.restart();
		},
	};
}

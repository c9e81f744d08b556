import type { Candidate, Description, PeerConnection } from "../ports/webrtc";
import type { Tasks } from "../support/tasks";
import type { CallSignal } from "./signalling";

/** Its steps must be taken one at a time. */
export interface Negotiation {
	/** Starts a new round of offer and answer, or asks the other side to. */
	renew(restartsIce: boolean): Promise<void>;
	receive(signal: CallSignal): Promise<void>;
}

/** Only one side of a pair ever makes offers, so two can never collide. */
export function negotiate(
	tasks: Tasks,
	connection: PeerConnection,
	isOfferer: boolean,
	send: (signal: CallSignal) => void,
): Negotiation {
	let round = 0;
	let remoteRound = 0;
	let isOfferOwed = false;
	const earlyCandidates: { round: number; candidate: Candidate }[] = [];

	connection.addEventListener("icecandidate", (event) => {
		if (!event.candidate?.candidate) return;
		const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
		send({ type: "candidate", round, candidate: { candidate, sdpMid, sdpMLineIndex } });
	});

	async function describe(
		type: Description["type"],
		{ sdp = "" }: { sdp?: string },
	): Promise<void> {
		send({ type, round, sdp });
		await connection.setLocalDescription({ type, sdp });
	}

	async function renew(restartsIce: boolean): Promise<void> {
		// On Android, asking a closed connection for an offer crashes the app.
		if (tasks.isStopped) return;
		if (!isOfferer) {
			// Before the first offer, a new track needs no round of its own.
			if (restartsIce || round > 0) send({ type: "renew", restartsIce });
			return;
		}
		// A restart doesn't wait for the last answer, which may be lost.
		isOfferOwed = !restartsIce && remoteRound < round;
		if (isOfferOwed) return;
		const offer = await connection.createOffer({ iceRestart: restartsIce });
		round++;
		await describe("offer", offer);
	}

	async function addCandidate(signal: { round: number; candidate: Candidate }): Promise<void> {
		if (signal.round > remoteRound) earlyCandidates.push(signal);
		// One that a restart has outdated is refused, and isn't needed.
		else await connection.addIceCandidate(signal.candidate).catch(() => undefined);
	}

	async function adopt({ type, sdp, ...signal }: Description & { round: number }): Promise<void> {
		const isDue = isOfferer ? type === "answer" && signal.round === round : type === "offer";
		if (!isDue || signal.round <= remoteRound) return;
		await connection.setRemoteDescription({ type, sdp });
		round = remoteRound = signal.round;
		if (!isOfferer) await describe("answer", await connection.createAnswer());
		for (const early of earlyCandidates.splice(0)) await addCandidate(early);
		if (isOfferOwed) await renew(false);
	}

	return {
		renew,
		async receive(signal) {
			if (signal.type === "candidate") await addCandidate(signal);
			else if (signal.type !== "renew") await adopt(signal);
			else if (isOfferer) await renew(signal.restartsIce);
		},
	};
}

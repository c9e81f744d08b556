import { signalSend } from "@alcove/protocol/calls";
import { z } from "zod";
import { type BoxLabel, boxFor, openBoxFrom } from "../crypto/box";
import { fromBase64, fromUtf8, toBase64, toUtf8 } from "../crypto/bytes";
import type { Peer } from "../crypto/identity";
import { pad, unpad } from "../crypto/padding";
import type { SyncContext } from "../sync/context";

const PACKET_VERSION = 1;

const candidate = z.object({
	candidate: z.string(),
	sdpMid: z.string().nullish(),
	sdpMLineIndex: z.int().nullish(),
});

/** Each offer starts a round. The side that only answers asks for a new one with "renew". */
const signal = z.discriminatedUnion("type", [
	z.object({ type: z.enum(["offer", "answer"]), round: z.int(), sdp: z.string() }),
	z.object({ type: z.literal("candidate"), round: z.int(), candidate }),
	z.object({ type: z.literal("renew"), restartsIce: z.boolean() }),
]);

export type CallSignal = z.infer<typeof signal>;

const packet = z.object({
	version: z.literal(PACKET_VERSION),
	fromSeat: z.int(),
	toSeat: z.int(),
	serial: z.int(),
	isMuted: z.boolean(),
	signals: z.array(signal),
});

type Packet = z.infer<typeof packet>;

function readPacket(plain: Uint8Array): Packet | null {
	try {
		return packet.parse(JSON.parse(fromUtf8(plain)));
	} catch {
		return null;
	}
}

/** Two seats in one call. */
export interface Pairing {
	callId: string;
	conversationId: string;
	peer: Peer;
	ownSeat: number;
	peerSeat: number;
}

export interface Signalling {
	/** With nothing to send, it still tells the peer whether the user is muted. */
	send(signal?: CallSignal): void;
	/** Null for a box that was altered, was made for something else, or has been seen before. */
	open(box: string): Pick<Packet, "isMuted" | "signals"> | null;
}

const isDescription = (each: CallSignal): boolean => "sdp" in each;

/** Descriptions carry the DTLS fingerprints, so boxing them ties the media to the pinned keys. */
export function openSignalling(
	context: SyncContext,
	{ callId, conversationId, peer, ownSeat, peerSeat }: Pairing,
	isMuted: () => boolean,
): Signalling {
	const { sodium, link, tasks } = context;
	const label: BoxLabel = { purpose: "call", conversationId, subjectId: callId };
	let waiting: CallSignal[] = [];
	let lastSent = 0;
	const openedSerials = new Set<number>();
	let newest = { serial: 0, isMuted: false };

	// Waiting for the server between packets gathers a burst of candidates into one.
	const flush = tasks.chore("signalling", async () => {
		const signals = waiting.splice(0);
		// What is lost here isn't sent again: a new round follows every reconnection.
		if (!link.isUp()) return;
		const content: Packet = {
			version: PACKET_VERSION,
			fromSeat: ownSeat,
			toSeat: peerSeat,
			serial: ++lastSent,
			isMuted: isMuted(),
			signals,
		};
		const box = boxFor(context, peer, label, pad(toUtf8(JSON.stringify(content))));
		const sent = link.request(signalSend, {
			callId,
			recipientId: peer.id,
			box: toBase64(sodium, box),
		});
		// Nothing connects until a description's first candidate arrives, so that isn't held back.
		if (signals.some(isDescription)) tasks.detach("signalling", sent);
		else await sent;
	});

	return {
		send(next) {
			if (next && isDescription(next)) waiting = waiting.filter((each) => !isDescription(each));
			if (next) waiting.push(next);
			flush();
		},
		open(box) {
			const padded = openBoxFrom(context, peer, label, fromBase64(sodium, box));
			const plain = padded && unpad(padded);
			const opened = plain && readPacket(plain);
			if (!opened || openedSerials.has(opened.serial)) return null;
			if (opened.fromSeat !== peerSeat || opened.toSeat !== ownSeat) return null;
			openedSerials.add(opened.serial);
			if (opened.serial > newest.serial) newest = opened;
			return { signals: opened.signals, isMuted: newest.isMuted };
		},
	};
}

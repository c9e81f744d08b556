import { setTimeout as sleep } from "node:timers/promises";
import { deliveryStatus } from "@/src/stores/chats";
import type { Talk } from "./talk";

const PATIENCE_MS = 60_000;

interface Tally {
	sent: number;
	lost: number;
	duplicated: number;
	misordered: number;
}

/** The messages that their authors would send again after a restore. */
export async function undelivered(talks: Talk[]): Promise<Set<string>> {
	const ids = new Set<string>();
	for (const { id, members } of talks) {
		for (const member of members) {
			for (const message of await member.history(id)) {
				const isDelivered = deliveryStatus(message, member.chat(id).ticks) === "delivered";
				if (message.authorId === member.id && !isDelivered) ids.add(message.id);
			}
		}
	}
	return ids;
}

/** Reads every device's history. Apart from `restamped` messages, authors interleave alike on all. */
async function count(talks: Talk[], restamped: Set<string>): Promise<Tally> {
	const tally = { sent: 0, lost: 0, duplicated: 0, misordered: 0 };
	for (const { id, members, written } of talks) {
		const orders = new Set<string>();
		for (const member of members) {
			const posts = (await member.history(id)).flatMap(({ id, authorId, body, unsent }) =>
				body.type === "text" && !unsent ? { id, authorId, number: Number(body.text) } : [],
			);
			orders.add(JSON.stringify(posts.filter((post) => !restamped.has(post.id))));
			for (const [authorId, total] of written) {
				const numbers = posts
					.filter((post) => post.authorId === authorId)
					.map((post) => post.number);
				const distinct = new Set(numbers).size;
				tally.lost += Math.abs(total - distinct);
				tally.duplicated += numbers.length - distinct;
				tally.misordered += numbers.filter(
					(number, index) => number < (numbers[index - 1] ?? 0),
				).length;
			}
		}
		tally.misordered += orders.size - 1;
		for (const total of written.values()) tally.sent += total;
	}
	return tally;
}

/** Waits until every message is on every device that it is for, or no more are arriving. */
export async function audit(talks: Talk[], restamped = new Set<string>()): Promise<Tally> {
	let best = { lost: Number.POSITIVE_INFINITY, at: 0 };
	for (; ; await sleep(2000)) {
		const tally = await count(talks, restamped);
		if (tally.lost < best.lost) best = { lost: tally.lost, at: performance.now() };
		if (tally.lost === 0 || performance.now() > best.at + PATIENCE_MS) return tally;
	}
}

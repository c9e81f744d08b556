import { setTimeout as sleep, setImmediate as yieldTurn } from "node:timers/promises";
import { headlessPorts } from "@/dev/headless/ports";
import { createGroup } from "@/src/actions/groups";
import { hasCode } from "@/src/errors";
import { queue } from "@/src/stores/outbox";
import { inChunks } from "@/src/support/lists";
import { eventually } from "../harness/eventually";
import { Member } from "../harness/member";
import { anyOf } from "./cluster";

const CLIENTS = 100;
const GROUP_SIZE = 5;
const MOST_QUEUED = 5;
const TIMING = { heartbeat: 5000, firstRetry: 250, longestRetry: 2000 };

export interface Talk {
	id: string;
	members: Member[];
	/** How many messages each author has written. Their texts count from 1. */
	written: Map<string, number>;
}

/** Everyone is in a direct chat and in a group. */
export async function gather(url: string): Promise<{ members: Member[]; talks: Talk[] }> {
	// The harness's own sodium remembers every key, which would fill the memory.
	const ports = { sodium: (await headlessPorts(url)).sodium };
	const members: Member[] = [];
	while (members.length < CLIENTS) {
		members.push(await Member.join(url, `Member ${members.length}`, { ports, timing: TIMING }));
	}
	const talks: Talk[] = [];
	for (const party of [...inChunks(members, 2), ...inChunks(members, GROUP_SIZE)]) {
		const [first, ...others] = party;
		if (!first) continue;
		let [id = ""] = await Promise.all(others.map((other) => first.add(other)));
		if (others.length === 1) await others[0]?.add(first);
		else {
			id = first.client.newId();
			await createGroup(first.client, {
				id,
				name: "Crew",
				memberIds: others.map((other) => other.id),
			});
		}
		await eventually(() => party.map((member) => member.chat(id)));
		talks.push({ id, members: party, written: new Map() });
	}
	return { members, talks };
}

/** Has people at random write this many messages, as fast as their outboxes empty. */
export async function chatter(talks: Talk[], messages: number): Promise<void> {
	for (let left = messages; left > 0; await yieldTurn()) {
		const { id, members, written } = anyOf(talks);
		const author = anyOf(members);
		if (author.client.store.all(queue).length >= MOST_QUEUED) {
			await sleep(1);
			continue;
		}
		const number = (written.get(author.id) ?? 0) + 1;
		try {
			await author.say(id, `${number}`);
			written.set(author.id, number);
			left--;
		} catch (error) {
			// The client crashed before the message was saved, so its composer never cleared.
			if (!hasCode(error, "closed", "storage_failed")) throw error;
		}
	}
}

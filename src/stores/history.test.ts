import { randomUUID } from "node:crypto";
import fc from "fast-check";
import sodium from "libsodium-wrappers-sumo";
import { clock } from "@/dev/headless/clock";
import { createDisk } from "@/test/harness/disk";
import { Store } from "./engine/store";
import type { Transaction } from "./engine/transaction";
import { addMessage, removeMessage, updateMessage } from "./history";
import type { Message } from "./messages";
import { walkBack } from "./pages";
import { continueRun, findMessage, placeOf } from "./places";
import { openTimeline } from "./timeline";

const CHAT = "chat";

beforeAll(() => sodium.ready);

const open = (storage = createDisk()) =>
	Store.open({ storage, sodium, clock, key: new Uint8Array(32), migrations: [] });

function message(id: number, stamp: number, length = 20): Message {
	const body = { type: "text", text: "x".repeat(length) } as const;
	return { id: `${id}`, conversationId: CHAT, authorId: "ben", stamp, time: stamp, body };
}

async function storedIds(tx: Transaction) {
	const ids: string[] = [];
	await walkBack(tx, CHAT, ({ id }) => ids.unshift(id) > 0);
	return ids;
}

const step = fc.record({
	action: fc.constantFrom("add", "add", "add", "remove", "move"),
	stamp: fc.integer({ min: 0, max: 40 }),
	length: fc.constantFrom(10, 20_000),
	pick: fc.nat(),
});

test("pages hold what a sorted list would, through any adds, moves and removals", async () => {
	const transactions = fc.array(fc.array(step, { maxLength: 8 }), { minLength: 8, maxLength: 16 });
	const property = fc.asyncProperty(transactions, async (batches) => {
		const disk = createDisk();
		const store = await open(disk);
		let model: Message[] = [];
		let nextId = 0;
		for (const batch of batches) {
			await store.transact(async (tx) => {
				for (const { action, stamp, length, pick } of batch) {
					const chosen = model[pick % model.length];
					if (action === "add" || !chosen) {
						model.push(message(nextId++, stamp, length));
						await addMessage(tx, message(nextId - 1, stamp, length));
					} else if (action === "remove") {
						expect(await findMessage(tx, chosen)).toEqual(chosen);
						model = model.filter((each) => each !== chosen);
						await removeMessage(tx, chosen);
					} else if (stamp !== chosen.stamp) {
						model = [...model.filter((each) => each !== chosen), { ...chosen, stamp }];
						await updateMessage(tx, chosen, { stamp });
					}
					model.sort((a, b) => a.stamp - b.stamp);
				}
			});
		}
		expect(await (await open(disk)).transact(storedIds)).toEqual(model.map(({ id }) => id));
	});
	await fc.assert(property, { seed: 7, numRuns: 40 });
});

test("opening a chat and adding to it touch no more of the disk as history grows", async () => {
	async function trafficWith(count: number) {
		const disk = createDisk();
		await (await open(disk)).transact(async (tx) => {
			for (let id = 0; id < count; id++) await addMessage(tx, message(1e6 + id, 1e6 + id));
		});
		disk.traffic = { read: 0, written: 0 };
		const store = await open(disk);
		await store.transact((tx) => openTimeline(tx, CHAT));
		await store.transact((tx) => addMessage(tx, message(2e6, 2e6)));
		return disk.traffic;
	}
	expect(await trafficWith(100 * 32)).toEqual(await trafficWith(100));
});

describe("a message is found by its id", () => {
	async function storeWith(nextId: (tx: Transaction) => string) {
		const disk = createDisk();
		const added = await (await open(disk)).transact(async (tx) => {
			const messages = Array.from({ length: 640 }, (_, n) => ({
				...message(n, n),
				id: nextId(tx),
			}));
			for (const each of messages) await addMessage(tx, each);
			return messages;
		});
		const store = await open(disk);
		const entries = disk.entries.size;
		await store.transact(async (tx) => {
			for (const each of added) {
				expect(await findMessage(tx, each)).toEqual(each);
				await removeMessage(tx, each);
				expect(await placeOf(tx, each)).toBeNull();
			}
			expect(await placeOf(tx, { conversationId: CHAT, id: nextId(tx) })).toBeUndefined();
		});
		return {
			entries,
			longest: Math.max(...[...disk.entries.values()].map(({ length }) => length)),
		};
	}

	test("with few entries on disk, when the ids come in runs", async () => {
		const { entries } = await storeWith((tx) => continueRun(tx, CHAT, randomUUID()));
		expect(entries).toBeLessThan(64);
	});

	test("with no entry growing, when a sender never ends a run", async () => {
		const { longest } = await storeWith(() => `00000000${randomUUID().slice(8)}`);
		expect(longest).toBeLessThan(4096);
	});
});

import type { KeyValueStorage } from "@/src/ports/storage";
import { inChunks } from "@/src/support/lists";
import { takeTurns } from "@/src/support/turns";

const MOST_KEYS = 999;
// Android can't read a row of more than 2 MB.
const PIECE_LENGTH = 1024 * 1024;
/** Holds the number of pieces of a write that is committed but not yet in place. */
const JOURNAL = "journal";

type Entries = Record<string, string>;

const pieceKeys = (count: number): string[] =>
	Array.from({ length: count }, (_, index) => `${JOURNAL}/${index}`);

function toJournal(entries: Entries): Entries {
	const text = JSON.stringify(entries);
	const pieces = pieceKeys(Math.ceil(text.length / PIECE_LENGTH)).map((key, index) => [
		key,
		text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH),
	]);
	return { ...Object.fromEntries(pieces), [JOURNAL]: `${pieces.length}` };
}

/**
 * Before Android 12, AsyncStorage's SQLite refuses a batch of more than 999 keys. A larger write
 * stays atomic by going to a journal first, which is put in place before anything else happens.
 */
export function withLargeBatches(storage: KeyValueStorage): KeyValueStorage {
	const inTurn = takeTurns();
	let mayHaveJournal = true;

	async function applyJournal(): Promise<void> {
		const count = (await storage.getMany([JOURNAL]))[JOURNAL];
		if (count) {
			const keys = pieceKeys(Number(count));
			const pieces = await storage.getMany(keys);
			const entries: Entries = JSON.parse(keys.map((key) => pieces[key]).join(""));
			for (const batch of inChunks(Object.entries(entries), MOST_KEYS)) {
				await storage.setMany(Object.fromEntries(batch));
			}
			await storage.removeMany([JOURNAL, ...keys]);
		}
		mayHaveJournal = false;
	}

	const afterJournal = <Result>(work: () => Promise<Result>): Promise<Result> =>
		inTurn(() => (mayHaveJournal ? applyJournal().then(work) : work()));

	return {
		getMany: (keys) =>
			afterJournal(async () => {
				const reads = inChunks(keys, MOST_KEYS).map((batch) => storage.getMany(batch));
				return Object.assign({}, ...(await Promise.all(reads)));
			}),
		setMany: (entries) =>
			afterJournal(() => {
				mayHaveJournal = Object.keys(entries).length > MOST_KEYS;
				return storage.setMany(mayHaveJournal ? toJournal(entries) : entries);
			}),
		removeMany: (keys) =>
			afterJournal(async () => {
				for (const batch of inChunks(keys, MOST_KEYS)) await storage.removeMany(batch);
			}),
		clear: () => inTurn(() => storage.clear()),
	};
}

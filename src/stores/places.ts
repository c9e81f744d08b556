import { distinct } from "../support/lists";
import { savedTable, shelf } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import { type Message, type MessageRef, messageKey } from "./messages";
import { pageAt } from "./pages";

const RUN_LENGTH = 32;
const SHARED_DIGITS = 8;

/** A message's stamp. Null for one that is gone or was never shown, so a replay is still known. */
type Place = number | null;

type Run = [restOfId: string, place: Place][];

// A sender's ids come in runs that begin alike, and a run's places share one entry on disk.
const runs = shelf<Run>("places");
// For ids beyond a full run, so that no sender can make an entry grow without end.
const strays = shelf<Place>("place");
export const ownRuns = savedTable<{ start: string; length: number }>("ownRuns");

const startOf = (id: string): string => id.slice(0, SHARED_DIGITS);
const restOf = (id: string): string => id.slice(SHARED_DIGITS);
const runOf = ({ conversationId, id }: MessageRef): string => `${conversationId}/${startOf(id)}`;

/** Where a message is in its run, or would be added. */
function indexIn(run: Run, { id }: MessageRef): number {
	const rest = restOf(id);
	const index = run.findIndex(([other]) => other === rest);
	return index < 0 ? run.length : index;
}

/** Makes a random UUID the next id of the user's run in a conversation. 90 bits stay unguessable. */
export function continueRun(tx: Transaction, conversationId: string, randomId: string): string {
	const last = tx.get(ownRuns, conversationId);
	const run = last && last.length < RUN_LENGTH ? last : { start: startOf(randomId), length: 0 };
	tx.put(ownRuns, conversationId, { ...run, length: run.length + 1 });
	return run.start + restOf(randomId);
}

/** One trip to the disk, in place of one for each of these that the transaction looks for. */
export async function preloadPlaces(tx: Transaction, refs: MessageRef[]): Promise<void> {
	await tx.readMany(runs, distinct(refs.map(runOf)));
}

/** Undefined for a message that this device has never had. */
export async function placeOf(tx: Transaction, ref: MessageRef): Promise<Place | undefined> {
	const run = (await tx.read(runs, runOf(ref))) ?? [];
	const index = indexIn(run, ref);
	return index < RUN_LENGTH ? run[index]?.[1] : tx.read(strays, messageKey(ref));
}

export async function setPlace(tx: Transaction, ref: MessageRef, place: Place): Promise<void> {
	const run = (await tx.read(runs, runOf(ref))) ?? [];
	const index = indexIn(run, ref);
	if (index >= RUN_LENGTH) return tx.write(strays, messageKey(ref), place);
	const changed = [...run];
	changed[index] = [restOf(ref.id), place];
	tx.write(runs, runOf(ref), changed);
}

export async function findMessage(tx: Transaction, ref: MessageRef): Promise<Message | undefined> {
	const stamp = await placeOf(tx, ref);
	if (typeof stamp !== "number") return undefined;
	return (await pageAt(tx, ref.conversationId, stamp)).messages.find(({ id }) => id === ref.id);
}

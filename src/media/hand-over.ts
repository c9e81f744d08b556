import type { Chunks, FileLabel, PlainFiles } from "../ports/files";
import type { HandOver } from "../ports/media";
import type { Tasks } from "../support/tasks";
import { writePlainCopy } from "./plain-file";

// Android reports back as soon as the other app's screen closes, while that app may still be reading.
const READING_TIME_MS = 60_000;

/** Gives another app a plain copy, and removes it afterwards or when its profile closes. */
export async function handOver(
	tasks: Tasks,
	plainFiles: PlainFiles,
	give: HandOver,
	label: FileLabel,
	chunks: Chunks,
): Promise<void> {
	const uri = await writePlainCopy(plainFiles, label, chunks);
	const loan = tasks.branch();
	loan.onStop(() => plainFiles.remove(uri));
	await give(uri, label).finally(() => loan.after(READING_TIME_MS, () => loan.stop()));
}

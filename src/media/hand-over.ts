import type { Chunks, FileLabel, PlainFiles } from "../ports/files";
import type { HandOver, MediaPorts } from "../ports/media";
import { writePlainCopy } from "./plain-file";

// Android reports back as soon as the other app's screen closes, while that app may still be reading.
const READING_TIME_MS = 60_000;

/** Gives another app a plain copy, and removes it afterwards. */
export async function handOver(
	plainFiles: PlainFiles,
	give: HandOver,
	label: FileLabel,
	chunks: Chunks,
): Promise<void> {
	const uri = await writePlainCopy(plainFiles, label, chunks);
	try {
		await give(uri, label);
	} finally {
		setTimeout(() => plainFiles.remove(uri), READING_TIME_MS);
	}
}

export function shareFile(
	{ plainFiles, otherApps }: MediaPorts,
	label: FileLabel,
	chunks: Chunks,
): Promise<void> {
	return handOver(plainFiles, otherApps.share, label, chunks);
}

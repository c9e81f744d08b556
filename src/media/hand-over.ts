import type { Chunks, FileLabel } from "../ports/files";
import type { MediaPorts } from "../ports/media";

// Android reports back as soon as the other app's screen closes, while that app may still be reading.
const READING_TIME_MS = 60_000;

/** Opens the share sheet with a copy that is removed afterwards. */
export async function shareFile(
	{ plainFiles, otherApps }: MediaPorts,
	label: FileLabel,
	chunks: Chunks,
): Promise<void> {
	const uri = await plainFiles.write(label, chunks);
	try {
		await otherApps.share(uri, label);
	} finally {
		setTimeout(() => plainFiles.remove(uri), READING_TIME_MS);
	}
}

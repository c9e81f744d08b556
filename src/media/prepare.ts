import { CHUNK_BYTES, MAX_FILE_BYTES } from "@alcove/protocol/attachments";
import { MAX_PHOTO_BYTES } from "../content/attachments";
import { AppError } from "../errors";
import type { MediaPorts, PickedFile } from "../ports/media";
import type { TrayItem } from "../stores/tray";
import { tidyFileName, tidyMime } from "../text/files";
import { isAnimatedGif } from "./gif";
import { sizeOf, withPlainFile } from "./plain-file";

export async function prepareDocument(
	{ plainFiles }: MediaPorts,
	{ uri, name, mime }: PickedFile,
): Promise<TrayItem> {
	const size = await sizeOf(plainFiles, uri);
	if (size > MAX_FILE_BYTES) throw new AppError("file_too_large");
	const label = { name: tidyFileName(name), mime: tidyMime(mime) };
	return { uri, size, details: { type: "file", ...label, text: "" } };
}

/** A still image becomes a new, smaller file. An animation goes as it is. */
export async function preparePhoto(ports: MediaPorts, original: string): Promise<TrayItem> {
	const { plainFiles } = ports;
	const { size, isAnimated } = await withPlainFile(plainFiles, original, async (file) => ({
		size: file.size,
		isAnimated: isAnimatedGif(await file.read(4 * CHUNK_BYTES)),
	}));
	if (isAnimated && size > MAX_PHOTO_BYTES) {
		return prepareDocument(ports, { uri: original, name: "animation.gif", mime: "image/gif" });
	}
	if (size > MAX_FILE_BYTES) throw new AppError("file_too_large");

	const { uri, ...shrunk } = await ports.shrinkPhoto(original);
	const details = { type: "image", ...shrunk, text: "" } as const;
	if (!isAnimated) return { uri, size: await sizeOf(plainFiles, uri), details };
	plainFiles.remove(uri);
	return { uri: original, size, details: { ...details, mime: "image/gif" } };
}

import axios from "axios";
import type { UploadReply, UploadRequest } from "@/src/ports/files";

/** Stands in for the phone's own upload of a file, in Node and in a browser. */
export async function uploadBytes(
	bytes: Uint8Array | Blob | undefined,
	{ url, headers, signal, onProgress }: UploadRequest,
): Promise<UploadReply> {
	if (!bytes) throw new Error("The file doesn't exist");
	const { status, data } = await axios.put<string>(url, bytes, {
		headers,
		signal,
		responseType: "text",
		validateStatus: null,
		maxRedirects: 0,
		onUploadProgress: ({ loaded }) => onProgress(loaded),
	});
	return { status, body: data };
}

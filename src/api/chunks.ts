import { WIRE_VERSION, WIRE_VERSION_HEADER } from "@alcove/protocol/version";
import { AppError } from "../errors";
import type { UploadReply, UploadRequest } from "../ports/files";
import { errorFromRefusal } from "./answers";
import type { Credentials } from "./rest";

export type Watch = Pick<UploadRequest, "signal" | "onProgress">;

/** The two calls whose bodies are bytes. Neither has a timeout: their caller watches the progress. */
export interface ChunkApi {
	put(
		path: string,
		upload: (request: UploadRequest) => Promise<UploadReply>,
		watch: Watch,
	): Promise<void>;
	/** Rejects with "file_damaged" unless the server gives exactly that many bytes. */
	get(id: string, span: { start: number; length: number }, watch: Watch): Promise<Uint8Array>;
}

function failUnreached(cause: unknown): never {
	throw new AppError("offline", { cause });
}

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		return undefined;
	}
}

async function readExactly(
	{ body }: Response,
	length: number,
	onProgress: Watch["onProgress"],
): Promise<Uint8Array> {
	const bytes = new Uint8Array(length);
	const reader = body?.getReader();
	let received = 0;
	while (reader) {
		const { value } = await reader.read().catch(failUnreached);
		if (!value) break;
		if (received + value.length > length) throw new AppError("file_damaged");
		bytes.set(value, received);
		received += value.length;
		onProgress(received);
	}
	if (received < length) throw new AppError("file_damaged");
	return bytes;
}

export function createChunkApi(serverUrl: string, credentials: Credentials): ChunkApi {
	const headersFor = (token: string): Record<string, string> => ({
		[WIRE_VERSION_HEADER]: `${WIRE_VERSION}`,
		Authorization: `Bearer ${token}`,
	});

	function refusal(token: string, body: string): AppError {
		const error = errorFromRefusal(parseJson(body));
		if (error.code === "unauthorized") credentials.onRefused(token);
		return error;
	}

	return {
		async put(path, upload, watch) {
			const token = credentials.token();
			const headers = { ...headersFor(token), "Content-Type": "application/octet-stream" };
			const reply = await upload({ url: serverUrl + path, headers, ...watch }).catch(failUnreached);
			if (reply.status >= 300) throw refusal(token, reply.body);
		},
		// Not axios: on a phone it carries bytes as base64, decoded in JavaScript. Expo's fetch doesn't.
		async get(id, { start, length }, { signal, onProgress }) {
			const token = credentials.token();
			const headers = { ...headersFor(token), Range: `bytes=${start}-${start + length - 1}` };
			const url = `${serverUrl}/attachments/${id}`;
			const response = await fetch(url, { headers, signal }).catch(failUnreached);
			if (!response.ok) throw refusal(token, await response.text().catch(failUnreached));
			return readExactly(response, length, onProgress);
		},
	};
}

import { chunkIndexes } from "@alcove/protocol/attachments";
import { toUtf8 } from "../crypto/bytes";
import {
	digestOf,
	type FileSecret,
	hashChunk,
	newFileKey,
	openChunk,
	sealChunk,
	sealedSize,
} from "../crypto/file";
import { AppError } from "../errors";
import type { SealedFiles, UploadReply, UploadRequest } from "../ports/files";
import type { Sodium } from "../ports/sodium";
import type { Clock } from "../ports/system";
import { type MessageRef, messageKey } from "../stores/messages";

// libsodium's base64_variants.URLSAFE_NO_PADDING.
const PATH_SAFE_BASE64 = 7;
const FRAME_MS = 16;

export interface FileContent {
	size: number;
	/** Asked for each chunk in turn. */
	chunk(index: number): Promise<Uint8Array>;
}

/**
 * A profile's attachments, as they lie sealed on disk. They are filed by message: an attachment's
 * id is its sender's choice, and could name someone else's file.
 */
export class FileVault {
	readonly #files: SealedFiles;
	readonly #sodium: Sodium;
	readonly #clock: Clock;
	#lastBreak = 0;

	constructor(files: SealedFiles, sodium: Sodium, clock: Clock) {
		this.#files = files;
		this.#sodium = sodium;
		this.#clock = clock;
	}

	async seal(ref: MessageRef, { size, chunk }: FileContent): Promise<FileSecret> {
		const key = newFileKey(this.#sodium, size);
		const hashes: Uint8Array[] = [];
		for (const index of chunkIndexes(sealedSize(size))) {
			const sealed = sealChunk(this.#sodium, key, index, await chunk(index));
			hashes.push(hashChunk(this.#sodium, sealed));
			await this.write(ref, index, sealed);
		}
		return { ...key, digest: digestOf(this.#sodium, hashes) };
	}

	open(ref: MessageRef, secret: FileSecret): FileContent {
		return {
			size: secret.size,
			chunk: async (index) => {
				const sealed = await this.read(ref, index);
				const content = sealed && openChunk(this.#sodium, secret, index, sealed);
				if (!content) throw new AppError("file_damaged");
				return content;
			},
		};
	}

	async read(ref: MessageRef, index: number): Promise<Uint8Array | undefined> {
		await this.#letScreenDraw();
		return this.#files.read(this.#nameOf(ref), index);
	}

	async write(ref: MessageRef, index: number, sealed: Uint8Array): Promise<void> {
		await this.#files.write(this.#nameOf(ref), index, sealed).catch((cause: unknown) => {
			throw new AppError("disk_full", { cause });
		});
		await this.#letScreenDraw();
	}

	upload(ref: MessageRef, index: number, request: UploadRequest): Promise<UploadReply> {
		return this.#files.upload(this.#nameOf(ref), index, request);
	}

	remove(ref: MessageRef): Promise<void> {
		return this.#files.remove(this.#nameOf(ref));
	}

	#nameOf(ref: MessageRef): string {
		const hash = this.#sodium.crypto_generichash(24, toUtf8(messageKey(ref)), null);
		return this.#sodium.to_base64(hash, PATH_SAFE_BASE64);
	}

	// A phone's file calls are synchronous, so awaiting them never lets a touch or a frame through.
	async #letScreenDraw(): Promise<void> {
		if (this.#clock.monotonic() - this.#lastBreak < FRAME_MS) return;
		await new Promise((resolve) => setTimeout(resolve));
		this.#lastBreak = this.#clock.monotonic();
	}
}

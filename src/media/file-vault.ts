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
import { startPacing } from "../support/yielding";

// libsodium's base64_variants.URLSAFE_NO_PADDING.
const PATH_SAFE_BASE64 = 7;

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

	constructor(files: SealedFiles, sodium: Sodium, clock: Clock) {
		this.#files = files;
		this.#sodium = sodium;
		this.#clock = clock;
	}

	async seal(ref: MessageRef, { size, chunk }: FileContent): Promise<FileSecret> {
		const key = newFileKey(this.#sodium, size);
		const hashes: Uint8Array[] = [];
		// A phone's file calls are synchronous, so awaiting them lets no touch or frame through.
		const pace = startPacing(this.#clock);
		for (const index of chunkIndexes(sealedSize(size))) {
			await pace();
			const sealed = sealChunk(this.#sodium, key, index, await chunk(index));
			hashes.push(hashChunk(this.#sodium, sealed));
			await this.write(ref, index, sealed);
		}
		return { ...key, digest: digestOf(this.#sodium, hashes) };
	}

	open(ref: MessageRef, secret: FileSecret): FileContent {
		const pace = startPacing(this.#clock);
		return {
			size: secret.size,
			chunk: async (index) => {
				await pace();
				const sealed = await this.read(ref, index);
				const content = sealed && openChunk(this.#sodium, secret, index, sealed);
				if (!content) throw new AppError("file_damaged");
				return content;
			},
		};
	}

	read(ref: MessageRef, index: number): Promise<Uint8Array | undefined> {
		return this.#files.read(this.#nameOf(ref), index);
	}

	write(ref: MessageRef, index: number, sealed: Uint8Array): Promise<void> {
		return this.#files.write(this.#nameOf(ref), index, sealed).catch((cause: unknown) => {
			throw new AppError("disk_full", { cause });
		});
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
}

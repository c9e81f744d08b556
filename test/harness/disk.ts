import { memoryStorage } from "@/dev/headless/memory-storage";
import { NONCE_BYTES, unseal } from "@/src/crypto/aead";
import { fromBase64, fromUtf8, toBase64 } from "@/src/crypto/bytes";
import type { Sodium } from "@/src/ports/sodium";
import type { KeyValueStorage } from "@/src/ports/storage";

// Android's SQLite can't read back a larger row.
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;
const NONCE_LENGTH = (NONCE_BYTES / 3) * 4;

/** A device's database, which a test can look into and break. */
export interface Disk extends KeyValueStorage {
	entries: Map<string, string>;
	/** Characters moved so far. */
	traffic: { read: number; written: number };
	isFull: boolean;
	failedWrites: number;
	/** A sodium that lets `unsealedText` see what the client seals with it. */
	observe(sodium: Sodium): Sodium;
	/** All that someone with this disk and its key could read. */
	unsealedText(): string;
}

const lengthOf = (entries: Record<string, string | null>): number =>
	Object.values(entries).join("").length;

export function createDisk(): Disk {
	const entries = new Map<string, string>();
	const openers = new Map<string, (value: string) => Uint8Array | null>();
	const memory = memoryStorage(entries);
	const disk: Disk = {
		...memory,
		entries,
		traffic: { read: 0, written: 0 },
		isFull: false,
		failedWrites: 0,
		observe: (sodium) => ({
			...sodium,
			crypto_aead_xchacha20poly1305_ietf_encrypt(plain, label, _, nonce, key) {
				openers.set(toBase64(sodium, nonce), (value) =>
					unseal(sodium, key, label, fromBase64(sodium, value)),
				);
				return sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(plain, label, null, nonce, key);
			},
		}),
		unsealedText: () =>
			[...entries.values()]
				.flatMap((value) => openers.get(value.slice(0, NONCE_LENGTH))?.(value) ?? [])
				.map(fromUtf8)
				.join("\n"),
		async getMany(keys) {
			const found = await memory.getMany(keys);
			disk.traffic.read += lengthOf(found);
			return found;
		},
		async setMany(changes) {
			if (disk.isFull || Object.values(changes).some((value) => value.length > MAX_VALUE_LENGTH)) {
				disk.failedWrites++;
				throw new Error("database or disk is full");
			}
			disk.traffic.written += lengthOf(changes);
			await memory.setMany(changes);
		},
	};
	return disk;
}

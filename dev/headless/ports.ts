import { randomBytes, randomFillSync } from "node:crypto";
import sodium from "libsodium-wrappers-sumo";
import type { ClientPorts } from "@/src/ports/device";
import type { KeyValueStorage } from "@/src/ports/storage";
import { clock } from "./clock";
import { memoryFolders } from "./memory-files";
import { memoryStorage, secretsIn } from "./memory-storage";
import { noWebRtc } from "./no-webrtc";

/** A device without a screen, for a client that runs in Node. Each storage is opened once. */
export async function headlessPorts(
	serverUrl: string,
	newStorage: (name: string) => KeyValueStorage = () => memoryStorage(),
): Promise<ClientPorts> {
	await sodium.ready;
	const opened = new Map<string, KeyValueStorage>();
	return {
		serverUrl,
		// libsodium.js asks Node for each byte apart, where a phone takes them all at once.
		sodium: { ...sodium, randombytes_buf: (length) => randomFillSync(new Uint8Array(length)) },
		randomBytes,
		openStorage(name) {
			const storage = opened.get(name) ?? newStorage(name);
			opened.set(name, storage);
			return storage;
		},
		openSealedFiles: memoryFolders(),
		secrets: secretsIn(newStorage("secrets")),
		network: { onChange: () => () => undefined },
		webrtc: noWebRtc,
		clock,
		log: (level, line) => process.stderr.write(`${level} ${line}\n`),
	};
}

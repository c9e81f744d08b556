import { fromBase64 } from "../crypto/bytes";
import { deriveIdentityKeys, type Identity } from "../crypto/identity";
import { AppError } from "../errors";
import type { ClientPorts } from "../ports/device";
import type { SealedFiles } from "../ports/files";
import type { KeyValueStorage } from "../ports/storage";
import { Store } from "./engine/store";
import { migrations } from "./migrations";
import { type AccountSecrets, readSecrets } from "./secrets";

/** A device, and which of the profiles on it is meant. Each has its own secrets and database. */
export interface ProfilePorts extends ClientPorts {
	profileId: string;
}

export function storageOf(ports: ProfilePorts): KeyValueStorage {
	return ports.openStorage(`alcove-${ports.profileId}`);
}

export function sealedFilesOf(ports: ProfilePorts): SealedFiles {
	return ports.openSealedFiles(ports.profileId);
}

export async function clearProfileData(ports: ProfilePorts): Promise<void> {
	await sealedFilesOf(ports).clear();
	await storageOf(ports).clear();
}

export async function requireSecrets(ports: ProfilePorts): Promise<AccountSecrets> {
	const secrets = await readSecrets(ports.secrets, ports.profileId);
	if (!secrets) throw new AppError("store_damaged");
	return secrets;
}

export function identityFrom(
	{ sodium }: ProfilePorts,
	{ userId, identitySeed }: AccountSecrets,
): Identity {
	return { id: userId, ...deriveIdentityKeys(sodium, fromBase64(sodium, identitySeed)) };
}

export function openStore(ports: ProfilePorts, { storeKey }: AccountSecrets): Promise<Store> {
	const { sodium, clock } = ports;
	return Store.open({
		storage: storageOf(ports),
		sodium,
		clock,
		key: fromBase64(sodium, storeKey),
		migrations,
	});
}

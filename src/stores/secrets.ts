import { z } from "zod";
import type { SecretStorage } from "../ports/storage";
import { readSecret } from "./secret-record";

export const SECRETS_VERSION = 1;

/** Enough to carry on with the account even if everything else on the device is lost. */
const accountSecrets = z.object({
	version: z.int(),
	userId: z.string(),
	secureId: z.string(),
	token: z.string(),
	identitySeed: z.string(),
	storeKey: z.string(),
});

export type AccountSecrets = z.infer<typeof accountSecrets>;

const keyOf = (profileId: string): string => `account.${profileId}`;

export function readSecrets(
	storage: SecretStorage,
	profileId: string,
): Promise<AccountSecrets | null> {
	const format = { key: keyOf(profileId), version: SECRETS_VERSION, schema: accountSecrets };
	return readSecret(storage, format);
}

export function writeSecrets(
	storage: SecretStorage,
	profileId: string,
	secrets: AccountSecrets,
): Promise<void> {
	return storage.set(keyOf(profileId), JSON.stringify(secrets));
}

export function eraseSecrets(storage: SecretStorage, profileId: string): Promise<void> {
	return storage.remove(keyOf(profileId));
}

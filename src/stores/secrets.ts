import { z } from "zod";
import { AppError } from "../errors";
import type { SecretStorage } from "../ports/storage";

export const SECRETS_VERSION = 1;

const versioned = z.object({ version: z.int() });

/** Enough to carry on with the account even if everything else on the device is lost. */
const accountSecrets = versioned.extend({
	userId: z.string(),
	secureId: z.string(),
	token: z.string(),
	identitySeed: z.string(),
	storeKey: z.string(),
});

export type AccountSecrets = z.infer<typeof accountSecrets>;

const keyOf = (profileId: string): string => `account.${profileId}`;

export async function readSecrets(
	storage: SecretStorage,
	profileId: string,
): Promise<AccountSecrets | null> {
	const stored = await storage.get(keyOf(profileId)).catch((cause: unknown) => {
		throw new AppError("storage_failed", { cause });
	});
	if (stored === null) return null;
	const secrets: unknown = JSON.parse(stored);
	if (versioned.parse(secrets).version > SECRETS_VERSION) throw new AppError("store_too_new");
	return accountSecrets.parse(secrets);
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

import type { SecretStorage } from "@/src/ports/storage";

/** A browser has no keychain, so these lie unprotected in localStorage. */
export function createSecrets(deviceName: string): SecretStorage {
	const prefix = `${deviceName}/secret/`;
	return {
		get: async (key) => localStorage.getItem(prefix + key),
		set: async (key, value) => localStorage.setItem(prefix + key, value),
		remove: async (key) => localStorage.removeItem(prefix + key),
	};
}

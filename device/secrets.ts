import {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	deleteItemAsync,
	getItemAsync,
	type SecureStoreOptions,
	setItemAsync,
} from "expo-secure-store";
import type { SecretStorage } from "@/src/ports/storage";

// Never restored to another phone, yet readable for a message that arrives as the screen locks.
const OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStorage = {
	get: (key) => getItemAsync(key, OPTIONS),
	set: (key, value) => setItemAsync(key, value, OPTIONS),
	remove: (key) => deleteItemAsync(key, OPTIONS),
};

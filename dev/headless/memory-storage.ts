import type { KeyValueStorage, SecretStorage } from "@/src/ports/storage";

export function memoryStorage(entries = new Map<string, string>()): KeyValueStorage {
	return {
		getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
		async setMany(changes) {
			for (const [key, value] of Object.entries(changes)) entries.set(key, value);
		},
		async removeMany(keys) {
			for (const key of keys) entries.delete(key);
		},
		clear: async () => entries.clear(),
	};
}

export function secretsIn(storage: KeyValueStorage): SecretStorage {
	return {
		get: async (key) => (await storage.getMany([key]))[key] ?? null,
		set: (key, value) => storage.setMany({ [key]: value }),
		remove: (key) => storage.removeMany([key]),
	};
}

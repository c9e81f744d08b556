/** One AsyncStorage database. */
export interface KeyValueStorage {
	getMany(keys: string[]): Promise<Record<string, string | null>>;
	/** All of the entries are written, or none. */
	setMany(entries: Record<string, string>): Promise<void>;
	removeMany(keys: string[]): Promise<void>;
	clear(): Promise<void>;
}

/**
 * The keychain or keystore. Keys are letters, digits, ".", "-" and "_"; values stay under 2 KB.
 * Any call can throw while the phone is locked, which is not the same as a missing value.
 */
export interface SecretStorage {
	get(key: string): Promise<string | null>;
	set(key: string, value: string): Promise<void>;
	remove(key: string): Promise<void>;
}

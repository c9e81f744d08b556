import { z } from "zod";
import { AppError } from "../errors";
import type { SecretStorage } from "../ports/storage";
import { type Observable, observable } from "../support/observable";
import { takeTurns } from "../support/turns";

interface SecretFormat<Content> {
	key: string;
	version: number;
	schema: z.ZodType<Content>;
}

const versioned = z.object({ version: z.int() });

function failStorage(cause: unknown): never {
	throw new AppError("storage_failed", { cause });
}

/** Null only if secure storage answered that it has no such entry. */
export async function readSecret<Content>(
	storage: SecretStorage,
	{ key, version, schema }: SecretFormat<Content>,
): Promise<Content | null> {
	const stored = await storage.get(key).catch(failStorage);
	if (stored === null) return null;
	try {
		const content: unknown = JSON.parse(stored);
		if (versioned.parse(content).version <= version) return schema.parse(content);
	} catch (cause) {
		throw new AppError("store_damaged", { cause });
	}
	throw new AppError("store_too_new");
}

/** A few fields in secure storage. A change shows only once it is stored. */
export interface SecretRecord<Content> extends Observable<Content> {
	load(): Promise<void>;
	update(fields: Partial<Content>): Promise<void>;
	erase(): Promise<void>;
}

export function secretRecord<Content extends object>(
	storage: SecretStorage,
	format: SecretFormat<Content>,
	initial: Content,
): SecretRecord<Content> {
	const { key, version } = format;
	const { get, set, subscribe } = observable(initial);
	const inTurn = takeTurns();
	return {
		get,
		subscribe,
		load: () => inTurn(async () => set((await readSecret(storage, format)) ?? initial)),
		update: (fields) =>
			inTurn(async () => {
				const content = { ...get(), ...fields };
				await storage.set(key, JSON.stringify({ ...content, version })).catch(failStorage);
				set(content);
			}),
		erase: () =>
			inTurn(async () => {
				await storage.remove(key).catch(failStorage);
				set(initial);
			}),
	};
}

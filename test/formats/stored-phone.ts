import { memoryFiles } from "@/dev/headless/memory-files";
import { memoryStorage, secretsIn } from "@/dev/headless/memory-storage";
import type { Client } from "@/src/client";
import { createShell, type Shell } from "@/src/shell";
import { DEFAULT_TIMING } from "@/src/support/timing";
import { createFakeDevice } from "../fakes/device";
import { type Cable, layCable } from "../harness/cable";
import { eventually } from "../harness/eventually";

export const PIN = "246810";

// Stands for the server's address, which differs in each run.
const SERVER = "https://server.invalid";

/** All that the app keeps on a phone. Chunks of files are in base64. */
export interface Stored {
	secrets: Record<string, string>;
	databases: Record<string, Record<string, string>>;
	folders: Record<string, Record<string, string[]>>;
}

export interface StoredPhone {
	shell: Shell;
	/** Starts cut. */
	cable: Cable;
	client(): Client;
	close(): Promise<Stored>;
}

function toMap<From, To>(record: Record<string, From>, convert: (value: From) => To) {
	return new Map(Object.entries(record).map(([key, value]) => [key, convert(value)]));
}

function toRecord<From, To>(map: Map<string, From>, convert: (value: From) => To) {
	return Object.fromEntries([...map].map(([key, value]) => [key, convert(value)]));
}

function named<Value>(maps: Map<string, Map<string, Value>>, name: string) {
	return maps.get(name) ?? maps.set(name, new Map()).get(name);
}

export async function startPhone(
	serverUrl: string,
	stored: Stored = { secrets: {}, databases: {}, folders: {} },
): Promise<StoredPhone> {
	const cable = await layCable(serverUrl);
	cable.cut();
	const secrets = toMap(stored.secrets, (value) => value.replaceAll(SERVER, cable.url));
	const databases = toMap(stored.databases, (entries) => toMap(entries, String));
	const folders = toMap(stored.folders, (files) =>
		toMap(files, (chunks): Uint8Array[] => chunks.map((chunk) => Buffer.from(chunk, "base64"))),
	);

	const device = {
		...(await createFakeDevice({ serverUrl: cable.url })),
		secrets: secretsIn(memoryStorage(secrets)),
		openStorage: (name: string) => memoryStorage(named(databases, name)),
		openSealedFiles: (name: string) => memoryFiles(named(folders, name)),
	};
	const shell = createShell(device, { ...DEFAULT_TIMING, firstRetry: 10, longestRetry: 100 });
	await eventually(() => shell.startup.get() === "ready" || Promise.reject(shell.startup.get()));

	return {
		shell,
		cable,
		client() {
			const client = shell.profiles.get()[0]?.client;
			if (!client) throw new Error("The profile didn't open");
			return client;
		},
		async close() {
			await shell.close();
			await cable.close();
			return {
				secrets: toRecord(secrets, (value) => value.replaceAll(cable.url, SERVER)),
				databases: toRecord(databases, (entries) => toRecord(entries, String)),
				folders: toRecord(folders, (files) =>
					toRecord(files, (chunks) => chunks.map((chunk) => Buffer.from(chunk).toString("base64"))),
				),
			};
		},
	};
}

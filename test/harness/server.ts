import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { UNTHROTTLED } from "@alcove/server/limits/table";
import { createLog } from "@alcove/server/log";
import type { Settings } from "@alcove/server/settings";
import { type RunningServer, startServer } from "@alcove/server/start";
import { createTestDatabase, type TestDatabase } from "./database";

export interface TestServer extends Pick<TestDatabase, "query" | "dumpText"> {
	url: string;
	databaseUrl: string;
	blobDirectory: string;
	logText(): string;
	/** Runs the periodic sweep now. */
	sweep(): Promise<void>;
	/** Makes all stored mail this much older, then sweeps. */
	sweepAfter(hours: number): Promise<void>;
	/** Stops the server, then starts it again on the same port with the same data. */
	restart(whileDown?: () => Promise<void>): Promise<void>;
	/** Starts one more server on the same data, and gives its address. */
	addNode(): Promise<string>;
	/** Also drops its database and its blobs. */
	stop(): Promise<void>;
}

type Options = Partial<Omit<Settings, "databaseUrl" | "blobDirectory" | "host">>;

/** The real server, in this process, on loopback and a throw-away database. It throttles only the rates that `limits` names. */
export async function startTestServer(options: Options = {}): Promise<TestServer> {
	const database = await createTestDatabase();
	const blobDirectory = await mkdtemp(join(tmpdir(), "alcove-blobs-"));
	const lines: string[] = [];
	const log = createLog({ write: (line) => lines.push(line) });
	const settings: Settings = {
		databaseUrl: database.url,
		blobDirectory,
		host: "127.0.0.1",
		port: 0,
		trustedProxies: ["loopback"],
		allowedOrigins: ["*"],
		...options,
		limits: { ...UNTHROTTLED, ...options.limits },
	};

	async function discardData(): Promise<void> {
		await Promise.all([database.drop(), rm(blobDirectory, { recursive: true, force: true })]);
	}

	let server = await startServer(settings, log).catch(async (error) => {
		await discardData();
		throw error;
	});
	const otherNodes: RunningServer[] = [];

	return {
		url: server.url,
		databaseUrl: database.url,
		blobDirectory,
		query: database.query,
		dumpText: database.dumpText,
		logText: () => lines.join(""),
		sweep: () => server.sweep(),
		async sweepAfter(hours) {
			const older = (column: string) => `${column} = ${column} - interval '${hours} hours'`;
			await database.query(`
				update messages set ${older("created_at")}, ${older("review_at")};
				update attachments set ${older("created_at")}, ${older("erase_at")};
				update confirmations set ${older("created_at")};
				update mailboxes set confirmation_stamp = 0`);
			await server.sweep();
		},
		async restart(whileDown) {
			await server.stop();
			try {
				await whileDown?.();
			} finally {
				server = await startServer({ ...settings, port: Number(new URL(server.url).port) }, log);
			}
		},
		async addNode() {
			const node = await startServer({ ...settings, port: 0 }, log);
			otherNodes.push(node);
			return node.url;
		},
		async stop() {
			await Promise.all([server, ...otherNodes].map((node) => node.stop()));
			await discardData();
		},
	};
}

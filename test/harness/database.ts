import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";

export interface TestDatabase {
	url: string;
	query<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
	/** Every table as text to search, with binary columns both as UTF-8 and as base64. */
	dumpText(): Promise<string>;
	/** False also ends the connections that it has. */
	setReachable(isReachable: boolean): Promise<void>;
	drop(): Promise<void>;
}

/** The address of one database on the PostgreSQL that DATABASE_URL points at. */
function addressOf(database: string): string {
	const url = new URL(process.env.DATABASE_URL || "postgres://127.0.0.1:5432");
	url.pathname = `/${database}`;
	// pg falls back on $USER, which containers often lack.
	if (!url.username && !url.searchParams.has("user")) {
		url.searchParams.set("user", process.env.PGUSER || userInfo().username);
	}
	return url.href;
}

async function run<Row extends pg.QueryResultRow>(
	url: string,
	sql: string,
	values?: unknown[],
): Promise<Row[]> {
	const client = new pg.Client(url);
	await client.connect().catch((error: NodeJS.ErrnoException) => {
		throw new Error(
			`The tests can't reach PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
				"Start it, or set DATABASE_URL to an account that may create databases.",
		);
	});
	try {
		return (await client.query<Row>(sql, values)).rows;
	} finally {
		await client.end();
	}
}

function searchable(value: unknown): string {
	if (Buffer.isBuffer(value)) return `${value.toString()} ${value.toString("base64")}`;
	return typeof value === "string" ? value : JSON.stringify(value);
}

export async function createTestDatabase(): Promise<TestDatabase> {
	const name = `alcove_test_${randomBytes(8).toString("hex")}`;
	const url = addressOf(name);
	await run(addressOf("postgres"), `create database ${name} template template0 encoding 'UTF8'`);

	return {
		url,
		query: (sql, values) => run(url, sql, values),
		async dumpText() {
			const tables = await run(url, "select tablename from pg_tables where schemaname = 'public'");
			const lines: string[] = [];
			for (const { tablename } of tables) {
				for (const row of await run(url, `table ${pg.escapeIdentifier(tablename)}`)) {
					lines.push([tablename, ...Object.values(row).map(searchable)].join("\t"));
				}
			}
			return lines.join("\n");
		},
		async setReachable(isReachable) {
			await run(addressOf("postgres"), `alter database ${name} allow_connections ${isReachable}`);
			if (isReachable) return;
			const ours = `datname = '${name}' and usename = current_user`;
			await run(
				addressOf("postgres"),
				`select pg_terminate_backend(pid, 10000) from pg_stat_activity where ${ours}`,
			);
		},
		async drop() {
			await run(addressOf("postgres"), `drop database ${name} with (force)`);
		},
	};
}

import { Client, DatabaseError, escapeIdentifier } from "pg";
import { SetupProblem } from "./setup-problem";

const NO_SUCH_DATABASE = "3D000";
const EXAMPLE = "postgres://user:password@127.0.0.1:5432/alcove_dev";

async function run(url: URL, statement: string): Promise<void> {
	const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 5_000 });
	try {
		await client.connect();
		await client.query(statement);
	} finally {
		await client.end();
	}
}

async function createIfMissing(url: URL): Promise<void> {
	try {
		await run(url, "select");
	} catch (error) {
		if (!(error instanceof DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
		const name = decodeURIComponent(url.pathname.slice(1));
		await run(new URL(`/postgres${url.search}`, url), `create database ${escapeIdentifier(name)}`);
	}
}

export async function ensureDatabase(address: string): Promise<void> {
	const url = URL.parse(address);
	if (!url?.protocol.startsWith("postgres")) {
		throw new SetupProblem(`DATABASE_URL isn't a PostgreSQL address: write it like ${EXAMPLE}.`);
	}
	try {
		await createIfMissing(url);
	} catch (error) {
		const { message, code } = error as NodeJS.ErrnoException;
		throw new SetupProblem(
			`Can't use PostgreSQL (${message || code}): start it, or set DATABASE_URL to a database you can use, like ${EXAMPLE}.`,
		);
	}
}

import { execFile, execFileSync } from "node:child_process";
import { chown } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { eventually } from "../eventually";
import { Daemon, freePort, LOOPBACK, type Served } from "./daemon";

export type Postgres = Served & {
	/** Runs one of PostgreSQL's own programs against it. */
	run(program: string, ...args: string[]): Promise<unknown>;
};

const printedBy = (command: string, ...args: string[]): string =>
	execFileSync(command, args, { encoding: "utf8" }).trim();

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
	if (process.getuid?.() !== 0) return undefined;
	return {
		uid: Number(printedBy("id", "-u", "postgres")),
		gid: Number(printedBy("id", "-g", "postgres")),
	};
}

/** A cluster of its own with one database, `alcove`, for tests that crash or restore it. */
export async function startPostgres(): Promise<Postgres> {
	const programs = printedBy("pg_config", "--bindir");
	const port = await freePort();
	const owner = unprivileged();
	const env = {
		NODE_ENV: "test" as const,
		PGDATA: "data",
		PGHOST: LOOPBACK,
		PGPORT: `${port}`,
		PGUSER: "alcove",
	};
	const args = ["-h", LOOPBACK, "-k", ""];
	const daemon = new Daemon(join(programs, "postgres"), args, {
		...owner,
		env,
		port,
		crashSignal: "SIGQUIT",
	});
	const run: Postgres["run"] = (program, ...words) =>
		promisify(execFile)(join(programs, program), words, { ...owner, env, cwd: daemon.folder });

	if (owner) await chown(daemon.folder, owner.uid, owner.gid);
	await run("initdb", "--username=alcove", "--auth=trust", "--encoding=UTF8", "--no-sync");
	await daemon.start();
	await eventually(() => run("createdb", "alcove"));
	return Object.assign(daemon, { url: `postgres://alcove@${LOOPBACK}:${port}/alcove`, run });
}

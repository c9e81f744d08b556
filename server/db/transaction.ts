import { Kysely, PostgresDialect } from "kysely";
import type { PoolClient } from "pg";
import { type AnyBulk, type Bulk, fuseWrites } from "./bulk";
import { BulkReader } from "./bulk-reader";
import type { Db } from "./tables";

/** Its connection is pipelined: queries run in the order asked, without waiting for each reply. */
export class Transaction extends BulkReader {
	private readonly client: PoolClient;
	private readonly deferred = new Map<AnyBulk, unknown[][]>();
	private builder: Db | undefined;

	constructor(client: PoolClient) {
		super(client, () => "all");
		this.client = client;
	}

	/** Kysely, inside this transaction. */
	get db(): Db {
		if (!this.builder) {
			const lent = { query: this.client.query.bind(this.client), release() {} };
			const pool = { connect: async () => lent, async end() {} };
			this.builder = new Kysely({ dialect: new PostgresDialect({ pool }) });
		}
		return this.builder;
	}

	/** Runs just before COMMIT, once for all of the statement's calls. Reads don't see it until then. */
	defer<Args extends unknown[]>(statement: Bulk<Args>, ...args: NoInfer<Args>): void {
		const calls = this.deferred.get(statement);
		if (calls) calls.push(args);
		else this.deferred.set(statement, [args]);
	}

	/** What is asked before the event loop goes on leaves in one write, and wakes PostgreSQL once. */
	private sendTogether(): void {
		const { stream } = this.client.connection;
		stream.cork();
		process.nextTick(() => stream.uncork());
	}

	begin(): Promise<unknown> {
		this.sendTogether();
		return this.client.query("begin");
	}

	async commit(): Promise<void> {
		this.sendTogether();
		const writes = fuseWrites([...this.deferred]).map((write) => this.client.query(write));
		const results = await Promise.all([...writes, this.client.query("commit")]);
		// After any failed query, PostgreSQL answers COMMIT with ROLLBACK and no error.
		if (results.at(-1)?.command !== "COMMIT") throw new Error("The transaction was rolled back");
	}
}

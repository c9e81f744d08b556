import type { ClientBase, QueryConfig, QueryResultRow } from "pg";
import { type AnyBulk, type Batch, type Bulk, fuseReads } from "./bulk";

interface Call {
	args: unknown[];
	answer: Promise<unknown>;
	resolve(row: unknown): void;
	reject(error: unknown): void;
}

function newCall(args: unknown[]): Call {
	let resolve!: Call["resolve"];
	let reject!: Call["reject"];
	const answer = new Promise((...settlers) => {
		[resolve, reject] = settlers;
	});
	return { args, answer, resolve, reject };
}

/** Each statement's calls, by their arguments, so that a question is asked only once. */
type Lane = Map<AnyBulk, Map<string, Call>>;
type Asked = [statement: AnyBulk, calls: Call[]];

/** Merges look-ups: those made together, or while their lane has a query running, share the next. */
export class BulkReader {
	private readonly connection: Pick<ClientBase, "query">;
	private readonly laneOf: (statement: AnyBulk) => string;
	private readonly lanes = new Map<string, Lane>();

	constructor(connection: Pick<ClientBase, "query">, laneOf: (statement: AnyBulk) => string) {
		this.connection = connection;
		this.laneOf = laneOf;
	}

	async rows<Row extends QueryResultRow>(query: QueryConfig): Promise<Row[]> {
		return (await this.connection.query<Row>(query)).rows;
	}

	lookUp<Args extends unknown[], Row>(
		statement: Bulk<Args, Row>,
		...args: NoInfer<Args>
	): Promise<Row | undefined> {
		const name = this.laneOf(statement);
		const lane = this.lanes.get(name) ?? this.openLane(name);
		const calls = lane.get(statement) ?? new Map<string, Call>();
		const key = args.join();
		const call = calls.get(key) ?? newCall(args);
		lane.set(statement, calls.set(key, call));
		return call.answer as Promise<Row | undefined>;
	}

	private openLane(name: string): Lane {
		const lane: Lane = new Map();
		this.lanes.set(name, lane);
		void Promise.resolve().then(async () => {
			while (lane.size > 0) {
				const asked = [...lane].map(
					([statement, calls]): Asked => [statement, [...calls.values()]],
				);
				lane.clear();
				await this.answer(asked);
			}
			this.lanes.delete(name);
		});
		return lane;
	}

	private async answer(asked: Asked[]): Promise<void> {
		try {
			const batches = asked.map(
				([statement, calls]): Batch => [statement, calls.map(({ args }) => args)],
			);
			const rows = await this.rows<{ results: ({ call: number }[] | null)[] }>(fuseReads(batches));
			for (const [index, [, calls]] of asked.entries()) {
				const found = new Map(rows[0]?.results[index]?.map((row) => [row.call - 1, row]));
				for (const [ordinal, { resolve }] of calls.entries()) resolve(found.get(ordinal));
			}
		} catch (error) {
			for (const { reject } of asked.flatMap(([, calls]) => calls)) reject(error);
		}
	}
}

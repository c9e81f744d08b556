import type { ClientBase } from "pg";
import { type AnyBulk, type Batch, type Bulk, fuseReads } from "./bulk";

interface Waiting {
	args: unknown[];
	resolve(row: unknown): void;
	reject(error: unknown): void;
}

type Lane = Map<AnyBulk, Waiting[]>;

/** Merges look-ups: those made together, or while their lane has a query running, share the next. */
export class BulkReader {
	private readonly connection: Pick<ClientBase, "query">;
	private readonly laneOf: (statement: AnyBulk) => string;
	private readonly lanes = new Map<string, Lane>();

	constructor(connection: Pick<ClientBase, "query">, laneOf: (statement: AnyBulk) => string) {
		this.connection = connection;
		this.laneOf = laneOf;
	}

	lookUp<Args extends unknown[], Row>(
		statement: Bulk<Args, Row>,
		...args: NoInfer<Args>
	): Promise<Row | undefined> {
		return new Promise((resolve, reject) => {
			const name = this.laneOf(statement);
			const lane = this.lanes.get(name) ?? this.openLane(name);
			const waiting = lane.get(statement);
			if (waiting) waiting.push({ args, resolve, reject });
			else lane.set(statement, [{ args, resolve, reject }]);
		});
	}

	private openLane(name: string): Lane {
		const lane: Lane = new Map();
		this.lanes.set(name, lane);
		void Promise.resolve().then(async () => {
			while (lane.size > 0) {
				const asked = [...lane];
				lane.clear();
				await this.answer(asked);
			}
			this.lanes.delete(name);
		});
		return lane;
	}

	private async answer(asked: [AnyBulk, Waiting[]][]): Promise<void> {
		try {
			const batches = asked.map(
				([statement, calls]): Batch => [statement, calls.map(({ args }) => args)],
			);
			const { rows } = await this.connection.query<{ results: ({ call: number }[] | null)[] }>(
				fuseReads(batches),
			);
			for (const [index, [, calls]] of asked.entries()) {
				const found = new Map(rows[0]?.results[index]?.map((row) => [row.call - 1, row]));
				calls.forEach((call, ordinal) => void call.resolve(found.get(ordinal)));
			}
		} catch (error) {
			for (const call of asked.flatMap(([, calls]) => calls)) call.reject(error);
		}
	}
}

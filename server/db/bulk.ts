import type { ClientBase, QueryConfig } from "pg";

/**
 * A prepared statement that serves many calls at once: parameter $n is the array of every call's
 * nth argument. One that returns rows marks each with `call`, its ordinality in those arrays.
 */
export interface Bulk<Args extends unknown[], Row = never> {
	name: string;
	text: string;
	/** Never set. It only carries the types. */
	types?: { args: Args; row: Row };
}

export type AnyBulk = Bulk<unknown[], unknown>;

export function bulkQuery({ name, text }: AnyBulk, calls: unknown[][]): QueryConfig {
	const values = calls[0]?.map((_, column) => calls.map((args) => args[column]));
	return { name, text, values };
}

interface Waiting {
	args: unknown[];
	resolve(row: unknown): void;
	reject(error: unknown): void;
}

/** Merges look-ups: those made together, or while their statement is running, share one query. */
export class BulkReader {
	private readonly connection: Pick<ClientBase, "query">;
	private readonly waiting = new Map<AnyBulk, Waiting[]>();

	constructor(connection: Pick<ClientBase, "query">) {
		this.connection = connection;
	}

	lookUp<Args extends unknown[], Row>(
		statement: Bulk<Args, Row>,
		...args: NoInfer<Args>
	): Promise<Row | undefined> {
		return new Promise((resolve, reject) => {
			const queue = this.waiting.get(statement) ?? this.openQueue(statement);
			queue.push({ args, resolve, reject });
		});
	}

	private openQueue(statement: AnyBulk): Waiting[] {
		const queue: Waiting[] = [];
		this.waiting.set(statement, queue);
		void Promise.resolve().then(async () => {
			while (queue.length > 0) await this.answer(statement, queue.splice(0));
			this.waiting.delete(statement);
		});
		return queue;
	}

	private async answer(statement: AnyBulk, calls: Waiting[]): Promise<void> {
		const args = calls.map((call) => call.args);
		try {
			const { rows } = await this.connection.query<{ call: number }>(bulkQuery(statement, args));
			for (const row of rows) calls[row.call - 1]?.resolve(row);
			for (const call of calls) call.resolve(undefined);
		} catch (error) {
			for (const call of calls) call.reject(error);
		}
	}
}

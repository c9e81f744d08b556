import { sql } from "kysely";
import type { Database } from "./database";

// A restored dump brings its rows along, but into another cluster or a table made afresh.
const ORIGIN = sql`system_identifier || '/' || 'generations'::regclass::oid`;

async function readGeneration({ db }: Database): Promise<string> {
	const { id } = await db
		.insertInto("generations")
		.columns(["origin"])
		.expression(sql`select ${ORIGIN} from pg_control_system()`)
		.onConflict((conflict) => conflict.column("origin").doUpdateSet({ id: sql`generations.id` }))
		.returning("id")
		.executeTakeFirstOrThrow();
	return id;
}

/**
 * A generation is an id that changes whenever the database may have gone back in time. That can't
 * happen while its connections last, so it is read again only when one is opened.
 */
export function watchGeneration(database: Database, onChange: () => void): () => Promise<string> {
	let known: string | undefined;
	let reading: Promise<string> | undefined;

	async function read(): Promise<string> {
		const found = await readGeneration(database);
		if (known && known !== found) onChange();
		known = found;
		return found;
	}

	function readAgain(): Promise<string> {
		reading = read();
		reading.catch(() => {
			reading = undefined;
		});
		return reading;
	}

	database.onNewConnection(() => known && readAgain());
	return () => reading ?? readAgain();
}

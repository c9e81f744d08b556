import { createHash } from "node:crypto";
import type { QueryConfig } from "pg";

/**
 * A prepared statement that serves many calls at once: parameter $n is the array of every call's
 * nth argument. One that returns rows marks each with `call`, its ordinality in those arrays, and
 * they come back as JSON.
 */
export interface Bulk<Args extends unknown[], Row = never> {
	name: string;
	text: string;
	/** A write with no WITH that needs no other's rows, so it can share a statement with its like. */
	isIndependent?: true;
	/** Never set. It only carries the types. */
	types?: { args: Args; row: Row };
}

export type AnyBulk = Bulk<unknown[], unknown>;

/** A statement, and the arguments of each of its calls. */
export type Batch = [statement: AnyBulk, calls: unknown[][]];

const fusions = new Map<string, { name: string; text: string }>();

function columnsOf([, calls]: Batch): unknown[][] {
	return calls[0]?.map((_, column) => calls.map((args) => args[column])) ?? [];
}

/** For small batches, a statement costs both sides far more than its rows do. */
function fuse(batches: Batch[], join: (texts: string[]) => string): QueryConfig {
	const key = batches.map(([statement]) => statement.name).join();
	let fusion = fusions.get(key);
	if (!fusion) {
		const texts = batches.map(([{ text }], index) => {
			const offset = batches.slice(0, index).flatMap(columnsOf).length;
			return text.replace(/\$(\d+)/g, (_, number) => `$${Number(number) + offset}`);
		});
		// PostgreSQL cuts names at 63 bytes.
		fusion = { name: createHash("sha256").update(key).digest("base64"), text: join(texts) };
		fusions.set(key, fusion);
	}
	return { name: fusion.name, text: fusion.text, values: batches.flatMap(columnsOf) };
}

/** Gives one row, whose `results` holds each statement's rows, or null if it has none. */
export function fuseReads(batches: Batch[]): QueryConfig {
	return fuse(batches, (texts) => {
		const results = texts.map((text) => `(select json_agg(found) from (${text}) found)`);
		return `select json_build_array(${results.join()}) as results`;
	});
}

/** The independent writes as one statement, then the others in the order given. */
export function fuseWrites(batches: Batch[]): QueryConfig[] {
	const independent = batches.filter(([statement]) => statement.isIndependent);
	const others = batches.filter(([statement]) => !statement.isIndependent);
	const queries = others.map((batch) => fuse([batch], (texts) => texts.join()));
	if (independent.length === 0) return queries;
	const asOne = (texts: string[]): string =>
		`with ${texts.map((text, index) => `write_${index} as (${text})`).join()} select`;
	return [fuse(independent, asOne), ...queries];
}

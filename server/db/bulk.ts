import { createHash } from "node:crypto";
import type { QueryConfig } from "pg";
import { binaryArray } from "./arrays";

/**
 * A prepared statement that serves many calls at once: parameter $n is the array of every call's
 * nth argument, and its cast gives its type. One that returns rows marks each with `call`, its
 * ordinality in those arrays, and they come back as JSON.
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

interface Fusion {
	name: string;
	text: string;
	/** The element types of each statement's parameters. */
	types: string[][];
}

const fusions = new Map<string, Fusion>();

function typesOf({ text }: AnyBulk): string[] {
	const types: string[] = [];
	for (const [, number, type = ""] of text.matchAll(/\$(\d+)::(\w+)\[\]/g)) {
		types[Number(number) - 1] = type;
	}
	return types;
}

/** For small batches, a statement costs both sides far more than its rows do. */
function fuse(batches: Batch[], join: (texts: string[]) => string): QueryConfig {
	const key = batches.map(([statement]) => statement.name).join();
	let fusion = fusions.get(key);
	if (!fusion) {
		const types = batches.map(([statement]) => typesOf(statement));
		const texts = batches.map(([{ text }], index) => {
			const offset = types.slice(0, index).flat().length;
			return text.replace(/\$(\d+)/g, (_, number) => `$${Number(number) + offset}`);
		});
		// PostgreSQL cuts names at 63 bytes.
		fusion = { name: createHash("sha256").update(key).digest("base64"), text: join(texts), types };
		fusions.set(key, fusion);
	}
	const { name, text, types } = fusion;
	const values: Buffer[] = [];
	batches.forEach(([, calls], index) => {
		types[index]?.forEach((type, place) => {
			const column = calls.map((args) => args[place]);
			values.push(binaryArray(type, column));
		});
	});
	return { name, text, values };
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

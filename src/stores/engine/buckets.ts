import { savedTable, shelf } from "./definitions";
import type { RowChange } from "./tables";
import type { Transaction } from "./transaction";

// Saved rows are spread over a fixed set of buckets: start-up needs no list of keys,
// and a change rewrites one small bucket.
const BUCKET_COUNT = 64;

type SavedRow = [table: string, id: string, row: unknown];

const buckets = shelf<SavedRow[]>("rows");

function bucketOf({ id }: RowChange): string {
	let hash = 0;
	for (let index = 0; index < id.length; index++)
		hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
	return `${hash % BUCKET_COUNT}`;
}

export async function loadRows(tx: Transaction): Promise<RowChange[]> {
	const ids = Array.from({ length: BUCKET_COUNT }, (_, index) => `${index}`);
	const savedRows = (await tx.readMany(buckets, ids)).flatMap((bucket) => bucket ?? []);
	return savedRows.map(([table, id, row]) => ({ table: savedTable(table), id, row }));
}

export async function saveRows(tx: Transaction, changes: RowChange[]): Promise<void> {
	const lasting = changes.filter(({ table }) => table.kept === "saved");
	await tx.readMany(buckets, lasting.map(bucketOf));
	for (const change of lasting) {
		const before = (await tx.read(buckets, bucketOf(change))) ?? [];
		const rows = before.filter(([table, id]) => table !== change.table.name || id !== change.id);
		if (change.row !== undefined) rows.push([change.table.name, change.id, change.row]);
		tx.write(buckets, bucketOf(change), rows);
	}
}

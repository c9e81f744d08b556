/** Saved data is loaded at start and outlives the app. Live data never reaches the disk. */
export type Lifetime = "saved" | "live";

declare const holds: unique symbol;

/** Small rows that screens watch, kept in TinyBase. */
export interface Table<Row, Kept extends Lifetime = Lifetime> {
	name: string;
	kept: Kept;
	[holds]?: Row;
}

/** A table's single row, with what it reads as until it is set. */
export interface Value<Content, Kept extends Lifetime = Lifetime> {
	table: Table<Content, Kept>;
	id: string;
	initial: Content;
}

/** Saved data that grows with use, and so is read from disk only when asked for. */
export interface Shelf<Item> {
	name: string;
	kept: "shelved";
	[holds]?: Item;
}

/** News of a committed change that no table shows. */
export interface Channel<Detail> {
	name: string;
	kept: "never";
	[holds]?: Detail;
}

export const channel = <Detail>(name: string): Channel<Detail> => ({ name, kept: "never" });

export const savedTable = <Row>(name: string): Table<Row, "saved"> => ({ name, kept: "saved" });

export const liveTable = <Row>(name: string): Table<Row, "live"> => ({ name, kept: "live" });

export const shelf = <Item>(name: string): Shelf<Item> => ({ name, kept: "shelved" });

export function savedValue<Content>(id: string, initial: Content): Value<Content, "saved"> {
	return { table: savedTable("values"), id, initial };
}

export function liveValue<Content>(id: string, initial: Content): Value<Content, "live"> {
	return { table: liveTable("values"), id, initial };
}

/** The store as it stands, or as a transaction sees it. */
export interface Reader {
	get<Row>(table: Table<Row>, id: string): Row | undefined;
	all<Row>(table: Table<Row>): Row[];
	value<Content>(value: Value<Content>): Content;
}

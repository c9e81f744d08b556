interface ElementType {
	oid: number;
	/** At least as many bytes as `write` needs. */
	room(value: unknown): number;
	/** Returns the offset that follows the value. */
	write(to: Buffer, at: number, value: unknown): number;
}

const HEADER_BYTES = 20;
const LENGTH_BYTES = 4;
const NULL_LENGTH = -1;

// In UTF-8, for each UTF-16 unit.
const MOST_BYTES_A_CHARACTER = 3;
const UUID_BYTES = 16;
const DASH = "-".charCodeAt(0);

// Without a branch, which random digits would mispredict: only letters have the 64 bit set.
const hexDigit = (code: number): number => (code & 15) + 9 * (code >> 6);

/** Several times as fast as Buffer's own hex, which needs the dashes taken out first. */
function writeUuid(to: Buffer, at: number, id: string): number {
	for (let byte = 0, digit = 0; byte < UUID_BYTES; byte++, digit += 2) {
		if (id.charCodeAt(digit) === DASH) digit++;
		to[at + byte] = hexDigit(id.charCodeAt(digit)) * 16 + hexDigit(id.charCodeAt(digit + 1));
	}
	return at + UUID_BYTES;
}

const text: ElementType = {
	oid: 25,
	room: (value) => `${value}`.length * MOST_BYTES_A_CHARACTER,
	write: (to, at, value) => at + to.write(`${value}`, at),
};

const TYPES: Record<string, ElementType> = {
	text,
	json: { ...text, oid: 114 },
	integer: { oid: 23, room: () => 4, write: (to, at, value) => to.writeInt32BE(Number(value), at) },
	bigint: {
		oid: 20,
		room: () => 8,
		write: (to, at, value) => to.writeBigInt64BE(BigInt(Number(value)), at),
	},
	uuid: { oid: 2950, room: () => UUID_BYTES, write: (to, at, id) => writeUuid(to, at, `${id}`) },
	bytea: {
		oid: 17,
		room: (base64) => `${base64}`.length,
		write: (to, at, base64) => at + to.write(`${base64}`, at, "base64"),
	},
};

/**
 * An array parameter in PostgreSQL's binary form, which it takes in without parsing. The driver
 * knows only the text form. Bytes are given in base64.
 */
export function binaryArray(typeName: string, values: unknown[]): Buffer {
	const type = TYPES[typeName];
	if (!type) throw new Error(`There is no binary form for ${typeName}[]`);
	let room = HEADER_BYTES;
	for (const value of values) room += LENGTH_BYTES + (value === null ? 0 : type.room(value));
	const array = Buffer.allocUnsafe(room);

	let at = 0;
	// One dimension, which may hold nulls and counts from one.
	for (const field of [1, 1, type.oid, values.length, 1]) at = array.writeInt32BE(field, at);
	for (const value of values) {
		const start = at + LENGTH_BYTES;
		const end = value === null ? start : type.write(array, start, value);
		array.writeInt32BE(value === null ? NULL_LENGTH : end - start, at);
		at = end;
	}
	return array.subarray(0, at);
}

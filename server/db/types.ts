import pg from "pg";

const { INT8, BYTEA } = pg.types.builtins;

export const types = new pg.TypeOverrides();
// Positions and stamps stay below 2^53.
types.setTypeParser(INT8, Number);

/** Gives bytes in base64, converting each row while PostgreSQL is still sending the next. */
export const typesWithBase64 = new pg.TypeOverrides(types);
const parseBytes = pg.types.getTypeParser(BYTEA);
typesWithBase64.setTypeParser(BYTEA, (text) => parseBytes(text).toString("base64"));

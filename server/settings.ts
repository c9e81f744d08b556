import { z } from "zod";

export interface Settings {
	databaseUrl: string;
	host: string;
	/** 0 takes any free port. */
	port: number;
	blobDirectory: string;
	/** Web origins that may call the server, or "*" for all. Phones need none. */
	allowedOrigins: string[];
}

const PORT_RULE = "must be a whole number from 0 to 65535";
const ORIGIN_RULE = "must be * or origins such as http://localhost:8081, separated by commas";

const webOrigin = z
	.url({ protocol: /^https?$/, error: ORIGIN_RULE })
	.transform((url) => new URL(url).origin);

const variables = z.object({
	DATABASE_URL: z.url({
		protocol: /^postgres(ql)?$/,
		error: "must be PostgreSQL's address, such as postgres://user:password@localhost/alcove",
	}),
	HOST: z.string().default("127.0.0.1"),
	PORT: z.coerce.number(PORT_RULE).int().min(0).max(65535).default(4000),
	BLOB_DIR: z.string().default(".data/blobs"),
	ALLOWED_ORIGINS: z
		.string()
		.transform((list) => list.split(/[\s,]+/).filter(Boolean))
		.pipe(z.array(z.union([z.literal("*"), webOrigin], ORIGIN_RULE)))
		.default([]),
});

/** Throws an error with a line for each setting that is wrong. A blank one counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
	const given = Object.keys(variables.shape).map((name) => [
		name,
		environment[name]?.trim() || undefined,
	]);
	const { data, error } = variables.safeParse(Object.fromEntries(given));
	if (error) {
		const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
		throw new Error(problems.join("\n"));
	}
	return {
		databaseUrl: data.DATABASE_URL,
		host: data.HOST,
		port: data.PORT,
		blobDirectory: data.BLOB_DIR,
		allowedOrigins: data.ALLOWED_ORIGINS,
	};
}

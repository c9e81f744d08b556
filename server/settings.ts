import { z } from "zod";
import { tidyJoinCode } from "./accounts/join-code";
import { LIMITS, type LimitName, type LimitOverrides } from "./limits/table";

export interface Settings {
	databaseUrl: string;
	host: string;
	/** 0 takes any free port. */
	port: number;
	blobDirectory: string;
	/** Web origins that may call the server, or "*" for all. Phones need none. */
	allowedOrigins: string[];
	/** Registration is open without one. */
	joinCode?: string;
	/** coturn's stun:, turn: and turns: addresses, and its `static-auth-secret`. */
	turn?: { urls: string[]; secret: string };
	limits: LimitOverrides;
}

const PORT_RULE = "must be a whole number from 0 to 65535";
const ORIGIN_RULE = "must be * or origins such as http://localhost:8081, separated by commas";

const TURN_RULE =
	"must be coturn's addresses, such as turn:turn.example.org:3478, separated by commas";
const LIMITS_RULE = `must be pairs such as sends=2000, separated by commas, with names from ${Object.keys(LIMITS).join(", ")}`;

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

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
	ALLOWED_ORIGINS: list
		.pipe(z.array(z.union([z.literal("*"), webOrigin], ORIGIN_RULE)))
		.default([]),
	JOIN_CODE: z
		.string()
		.max(200, "must be at most 200 characters")
		.refine((code) => tidyJoinCode(code).length >= 6, "must be at least 6 letters or digits")
		.optional(),
	TURN_URLS: list
		.pipe(z.array(z.string().regex(/^(stun|turns?):[^/]+$/, TURN_RULE)))
		.refine((urls) => urls.some((url) => url.startsWith("turn")), TURN_RULE)
		.optional(),
	TURN_SECRET: z.string().optional(),
	WITHOUT_TURN: z.stringbool("must be true or false").default(false),
	LIMITS: z
		.string()
		.transform((text) =>
			Object.fromEntries(
				text
					.split(/\s*,\s*/)
					.filter(Boolean)
					.map((pair) => pair.split(/\s*=\s*/)),
			),
		)
		.pipe(
			z.partialRecord(
				z.enum(Object.keys(LIMITS) as LimitName[]),
				z.coerce.number(LIMITS_RULE).int().positive(),
				LIMITS_RULE,
			),
		)
		.default({}),
});

const combinations = variables
	.refine((set) => set.TURN_URLS || set.WITHOUT_TURN, {
		path: ["TURN_URLS"],
		error: `${TURN_RULE}. Without a relay, callers see each other's network address: to accept that, set WITHOUT_TURN=true`,
	})
	.refine((set) => !set.TURN_URLS || set.TURN_SECRET, {
		path: ["TURN_SECRET"],
		error: "must be coturn's static-auth-secret",
	});

/** Throws an error with a line for each setting that is wrong. A blank one counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
	const given = Object.keys(variables.shape).map((name) => [
		name,
		environment[name]?.trim() || undefined,
	]);
	const { data, error } = combinations.safeParse(Object.fromEntries(given));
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
		joinCode: data.JOIN_CODE,
		turn:
			data.TURN_URLS && data.TURN_SECRET
				? { urls: data.TURN_URLS, secret: data.TURN_SECRET }
				: undefined,
		limits: data.LIMITS,
	};
}

import { z } from "zod";
import { tidyJoinCode } from "./accounts/join-code";
import { LIMITS, type LimitName, type LimitOverrides } from "./limits/table";

export interface S3Settings {
	endpoint: string;
	region: string;
	bucket: string;
	accessKeyId: string;
	secretAccessKey: string;
}

export interface Settings {
	databaseUrl: string;
	host: string;
	/** 0 takes any free port. */
	port: number;
	metrics?: { host: string; port: number };
	/** Whose X-Forwarded-For is believed. */
	trustedProxies: string[];
	redisUrl?: string;
	blobDirectory: string;
	/** Takes the directory's place. */
	s3?: S3Settings;
	/** How long undelivered mail and files wait. Without it, they wait for good. */
	expiryDays?: number;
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

const PROXY_RULE =
	"must be addresses, networks such as 10.0.0.0/8, loopback or uniquelocal, separated by commas";
const EXPIRY_RULE = "must be a whole number of days from 1 to 36500";
const S3_VARIABLES = ["S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY", "S3_SECRET_KEY"] as const;

const port = z.coerce.number(PORT_RULE).int().min(0).max(65535);
const proxy = z.union(
	[z.enum(["loopback", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
	PROXY_RULE,
);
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
	PORT: port.default(4000),
	METRICS_HOST: z.string().default("127.0.0.1"),
	METRICS_PORT: port.optional(),
	TRUSTED_PROXIES: list.pipe(z.array(proxy)).default(["loopback"]),
	REDIS_URL: z
		.url({
			protocol: /^rediss?$/,
			error: "must be Redis's address, such as redis://localhost:6379",
		})
		.optional(),
	S3_ENDPOINT: z
		.url({
			protocol: /^https?$/,
			error: "must be the store's address, such as http://localhost:8333",
		})
		.optional(),
	S3_REGION: z.string().default("us-east-1"),
	S3_BUCKET: z.string().default(""),
	S3_ACCESS_KEY: z.string().default(""),
	S3_SECRET_KEY: z.string().default(""),
	EXPIRY_DAYS: z.coerce.number(EXPIRY_RULE).int().min(1).max(36500).optional(),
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
	})
	.superRefine((set, context) => {
		const given = S3_VARIABLES.find((name) => set[name]);
		for (const name of given ? S3_VARIABLES.filter((other) => !set[other]) : []) {
			context.addIssue({ code: "custom", path: [name], message: `must be set, as ${given} is` });
		}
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
		metrics:
			data.METRICS_PORT === undefined
				? undefined
				: { host: data.METRICS_HOST, port: data.METRICS_PORT },
		trustedProxies: data.TRUSTED_PROXIES,
		redisUrl: data.REDIS_URL,
		blobDirectory: data.BLOB_DIR,
		s3: data.S3_ENDPOINT
			? {
					endpoint: data.S3_ENDPOINT,
					region: data.S3_REGION,
					bucket: data.S3_BUCKET,
					accessKeyId: data.S3_ACCESS_KEY,
					secretAccessKey: data.S3_SECRET_KEY,
				}
			: undefined,
		expiryDays: data.EXPIRY_DAYS,
		allowedOrigins: data.ALLOWED_ORIGINS,
		joinCode: data.JOIN_CODE,
		turn:
			data.TURN_URLS && data.TURN_SECRET
				? { urls: data.TURN_URLS, secret: data.TURN_SECRET }
				: undefined,
		limits: data.LIMITS,
	};
}

/** Turns a failure to use a setting into an error that names it. */
export function blame(setting: string): (error: NodeJS.ErrnoException) => never {
	return (error) => {
		throw new Error(`${setting} can't be used: ${error.message || error.code}`, { cause: error });
	};
}

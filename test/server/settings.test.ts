import { readSettings } from "@alcove/server/settings";

const DATABASE_URL = "postgres://alcove:secret@localhost/alcove";

test("only the database's address is needed, and a blank setting counts as unset", () => {
	expect(readSettings({ DATABASE_URL, WITHOUT_TURN: "true", PORT: " " })).toEqual({
		databaseUrl: DATABASE_URL,
		host: "127.0.0.1",
		port: 4000,
		blobDirectory: ".data/blobs",
		allowedOrigins: [],
		trustedProxies: ["loopback"],
		limits: {},
	});
});

test("origins are read as people write them", () => {
	const ALLOWED_ORIGINS = "http://localhost:8081/, https://Chat.example,";
	expect(
		readSettings({ DATABASE_URL, WITHOUT_TURN: "true", ALLOWED_ORIGINS }).allowedOrigins,
	).toEqual(["http://localhost:8081", "https://chat.example"]);
});

test.each([
	["DATABASE_URL", ""],
	["DATABASE_URL", "mysql://localhost/alcove"],
	["PORT", "http"],
	["PORT", "70000"],
	["ALLOWED_ORIGINS", "localhost:8081"],
	["METRICS_PORT", "-1"],
	["TRUSTED_PROXIES", "caddy"],
	["REDIS_URL", "localhost:6379"],
	["S3_ENDPOINT", "localhost:8333"],
	["EXPIRY_DAYS", "0"],
	["JOIN_CODE", "1-2-3"],
	["TURN_URLS", "stun:turn.example.org"],
	["TURN_URLS", "turn://turn.example.org"],
	["LIMITS", "sned=5"],
	["LIMITS", "sends"],
])("%s=%j is refused by name", (name, value) => {
	expect(() => readSettings({ DATABASE_URL, WITHOUT_TURN: "true", [name]: value })).toThrow(
		`${name} must be`,
	);
});

test.each([
	[{}, "WITHOUT_TURN=true"],
	[{ TURN_URLS: "turn:turn.example.org" }, "TURN_SECRET must be"],
	[{ WITHOUT_TURN: "1", S3_BUCKET: "alcove" }, "S3_ENDPOINT must be set, as S3_BUCKET is"],
])("%j is told what else it needs", (settings, problem) => {
	expect(() => readSettings({ DATABASE_URL, ...settings })).toThrow(problem);
});

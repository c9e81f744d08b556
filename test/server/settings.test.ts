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
])("%s=%j is refused by name", (name, value) => {
	expect(() => readSettings({ DATABASE_URL, WITHOUT_TURN: "true", [name]: value })).toThrow(
		`${name} must be`,
	);
});

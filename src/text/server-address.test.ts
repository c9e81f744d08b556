import { serverUrlFrom, teamLinkIn } from "./server-address";

test.each([
	"chat.example.org",
	" Chat.Example.ORG/ ",
	"HTTPS://chat.example.org:443//",
	"<https://chat.example.org>.",
	"\u200Echat.example.org\n",
	"ｃｈａｔ．ｅｘａｍｐｌｅ．ｏｒｇ",
	"https://chat.example.org/?from=mail#top",
])("%j is the same server", (typed) => {
	expect(serverUrlFrom(typed, false)).toBe("https://chat.example.org");
});

test.each([
	[" ", "Enter the server’s address"],
	["chat example org", "isn’t a server address"],
	["ftp://chat.example.org", "isn’t a server address"],
	["chat.example.org@other.example", "isn’t a server address"],
	["chat.example.org:port", "isn’t a server address"],
	[`${"a".repeat(300)}.example`, "isn’t a server address"],
	["http://chat.example.org", "only over HTTPS"],
])("a release refuses %j", (typed, reason) => {
	expect(() => serverUrlFrom(typed, false)).toThrow(reason);
});

test("only a development build takes a local address for plain HTTP", () => {
	expect(serverUrlFrom("localhost:4000", true)).toBe("http://localhost:4000");
	expect(serverUrlFrom("localhost:4000", false)).toBe("https://localhost:4000");
});

test("a team's link is found inside a message", () => {
	const text = "Join us (alcove://join?at=https%3A%2F%2Fchat.example.org&code=blue-heron-42).";
	expect(teamLinkIn(text)).toEqual({
		address: "https://chat.example.org",
		joinCode: "blue-heron-42",
	});
	expect(teamLinkIn("chat.example.org")).toBeNull();
});

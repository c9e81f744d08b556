import { invitationIn, invitationLink } from "./invitation";

const invitation = {
	secureId: "K7M2PX9QRT",
	fingerprint: "q1-_ZbC3dE5fG7hI9jK1lM3nO5pQ7rS-",
	serverUrl: "https://chat.example.org:8443/team",
};
const link = invitationLink(invitation);

test("the link names the ID, the key and the server", () => {
	expect(link).toBe(
		"alcove://add/K7M2P-X9QRT?key=q1-_ZbC3dE5fG7hI9jK1lM3nO5pQ7rS-&at=https%3A%2F%2Fchat.example.org%3A8443%2Fteam&v=1",
	);
});

test.each([
	link,
	`Write to me: ${link}.`,
	`<${link}>\n`,
	`\u200E${link.replace("alcove", "Alcove").replace("key", "k\u200Bey")}`,
	decodeURIComponent(link),
])("reads %j", (text) => {
	expect(invitationIn(text)).toEqual(invitation);
});

test.each(["K7M2P-X9QRT", "https://example.org/add/K7M2P-X9QRT?v=1", "WIFI:S:home;;"])(
	"%j holds no invitation",
	(text) => expect(invitationIn(text)).toBeNull(),
);

test.each([
	[link.slice(0, -12), "incomplete"],
	[link.replace("q1-_", ""), "incomplete"],
	[link.replace("https", "file"), "incomplete"],
	[link.replace("chat.", "bank.example%40chat."), "incomplete"],
	[link.replace("v=1", "v=2"), "newer Alcove"],
])("refuses %j", (text, cause) => {
	expect(() => invitationIn(text)).toThrow(cause);
});

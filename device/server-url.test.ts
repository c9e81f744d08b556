import { serverUrlFor } from "./server-url";

test("a development build finds the server on the machine that serves its code", () => {
	const url = serverUrlFor({ configuredUrl: undefined, bundlerAddress: "laptop.test:8081" });
	expect(url).toBe("http://laptop.test:4000");
});

test.each(["laptop.test:8081", undefined])(
	"a configured address wins (bundler: %s)",
	(bundlerAddress) => {
		const configuredUrl = "https://alcove.test";
		expect(serverUrlFor({ configuredUrl, bundlerAddress })).toBe(configuredUrl);
	},
);

test.each([undefined, ""])("a release built with the address %p has none", (configuredUrl) => {
	expect(serverUrlFor({ configuredUrl, bundlerAddress: undefined })).toBeNull();
});

test("a release refuses an address without HTTPS", () => {
	const build = { configuredUrl: "http://alcove.test", bundlerAddress: undefined };
	expect(() => serverUrlFor(build)).toThrow("https://");
});

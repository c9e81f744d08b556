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

test.each([undefined, "", "http://alcove.test"])(
	"a release refuses the address %p",
	(configuredUrl) => {
		expect(() => serverUrlFor({ configuredUrl, bundlerAddress: undefined })).toThrow("https://");
	},
);

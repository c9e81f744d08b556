import { type BrowserContextOptions, test as base, expect } from "@playwright/test";
import { type Cable, layCable } from "@/test/harness/cable";
import { startTestServer, type TestServer } from "@/test/harness/server";
import { keepWebRtcOnLoopback } from "./loopback";
import { createPhone, type Phone } from "./phone";
import { type Person, signUp } from "./steps";
import { watchForProblems } from "./watchdog";

interface PhoneOptions extends BrowserContextOptions {
	platform?: "ios" | "android";
	notifications?: "granted" | "denied";
	microphone?: "granted" | "denied";
	camera?: "granted" | "denied";
	/** Another phone's, so that both know the server by one address, as an invitation needs. */
	cable?: Cable;
	/** Servers beside the usual one that the phone may contact. */
	otherServerUrls?: string[];
	/** Lets the test move the phone's time with `page.clock`. */
	hasFakeClock?: boolean;
}

interface Fixtures {
	/** Fails the test unless it is empty at the end. A test that expects an entry takes it out. */
	problems: string[];
	/** A fresh install, showing Welcome. */
	newPhone(options?: PhoneOptions): Promise<Phone>;
	/** A fresh install taken through sign-up, showing Chats. */
	newPerson(name: string, options?: PhoneOptions): Promise<Person>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
	server: [
		// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
		async ({}, use) => {
			const server = await startTestServer();
			await use(server);
			await server.stop();
		},
		{ scope: "worker" },
	],

	// biome-ignore lint/correctness/noEmptyPattern: as above
	async problems({}, use) {
		const problems: string[] = [];
		await use(problems);
		expect(problems).toEqual([]);
	},

	async newPhone({ browser, server, problems }, use) {
		const previewUrl = process.env.PREVIEW_URL ?? "";
		const opened: { close(): Promise<void> }[] = [];

		await use(async (options = {}) => {
			const {
				platform = "android",
				notifications = "granted",
				microphone = "granted",
				camera = "granted",
				hasFakeClock,
				cable: sharedCable,
				otherServerUrls = [],
				...contextOptions
			} = options;
			const context = await browser.newContext({ baseURL: previewUrl, ...contextOptions });
			const cable = sharedCable ?? (await layCable(server.url));
			opened.push(context, ...(sharedCable ? [] : [cable]));
			const serverUrls = [cable.url, ...otherServerUrls];
			watchForProblems(context, { previewUrl, serverUrls }, problems);
			await keepWebRtcOnLoopback(context);
			if (hasFakeClock) await context.clock.install();

			const phone = await createPhone(context, cable);
			await phone.restart(
				`/?${new URLSearchParams({ server: cable.url, os: platform, notifications, microphone, camera })}`,
			);
			return phone;
		});

		for (const resource of opened) await resource.close();
	},

	async newPerson({ newPhone }, use) {
		await use(async (name, options) => signUp(await newPhone(options), name));
	},
});

export { expect };

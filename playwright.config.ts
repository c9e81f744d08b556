import { defineConfig } from "@playwright/test";
import which from "which";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const executablePath =
	process.env.CHROMIUM_PATH ||
	CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) {
	throw new Error("Chromium isn't on PATH: install it, or set CHROMIUM_PATH to where it is.");
}

export default defineConfig({
	projects: [
		{ name: "app", testDir: "test/browser" },
		{ name: "services", testDir: "test/services" },
	],
	testMatch: "*.spec.ts",
	globalSetup: "./test/browser/support/serve-preview.ts",
	tsconfig: "./tsconfig.json",
	fullyParallel: true,
	workers: 2,
	forbidOnly: Boolean(process.env.CI),
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		viewport: { width: 390, height: 844 },
		locale: "en-US",
		// A page that may use the microphone gets loopback candidates, and none hidden behind mDNS.
		permissions: ["clipboard-read", "clipboard-write", "microphone", "camera"],
		actionTimeout: 30_000,
		screenshot: "only-on-failure",
		launchOptions: {
			executablePath,
			// Whatever a page asks for, nothing leaves this machine.
			args: [
				"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
				"--no-proxy-server",
				// A beeping microphone and a moving picture, which calls carry over loopback.
				"--use-fake-device-for-media-stream",
				"--use-fake-ui-for-media-stream",
				"--allow-loopback-in-peer-connection",
			],
		},
	},
});

import { defineConfig } from "@playwright/test";
import tests from "../../playwright.config";

// A zone where it is now morning. These zones' signs are the reverse of their offsets.
const hoursWest = ((new Date().getUTCHours() + 3) % 24) - 12;

export default defineConfig({
	projects: [
		{ name: "screens", testMatch: "*.shots.ts" },
		{ name: "strip", testMatch: "strip.ts", dependencies: ["screens"] },
	],
	use: {
		...tests.use,
		timezoneId: `Etc/GMT${hoursWest < 0 ? "" : "+"}${hoursWest}`,
		contextOptions: { reducedMotion: "reduce" },
	},
	globalSetup: "../browser/support/serve-preview.ts",
	tsconfig: "../../tsconfig.json",
	fullyParallel: true,
	workers: tests.workers,
	timeout: 10 * 60_000,
	expect: tests.expect,
	reporter: "list",
});

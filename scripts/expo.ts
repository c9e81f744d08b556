import { execFileSync } from "node:child_process";
import path from "node:path";

export const PROJECT_ROOT = path.dirname(__dirname);
export const EXPO_CLI = require.resolve("expo/bin/cli");

/** Keeps Expo's CLI off the internet. Unless headless, it downloads a debugger at each start. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Runs an Expo command to its end, and returns what it printed. */
export function runExpo(args: string[], cwd = PROJECT_ROOT): string {
	return execFileSync(process.execPath, [EXPO_CLI, ...args], {
		cwd,
		env: { ...process.env, ...EXPO_ENV },
		encoding: "utf8",
	});
}

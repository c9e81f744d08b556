import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import type { ExportedConfig } from "expo/config-plugins";
import { PROJECT_ROOT, runExpo } from "@/scripts/expo";
import withoutIosBackup from "./no-ios-backup";

const introspected = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));
const { ios, android } = introspected._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

type Element = { $: Record<string, string> };

const read = (file: string) => readFileSync(path.join(PROJECT_ROOT, file), "utf8");
const nameOf = ({ $ }: Element) => $["android:name"];
const isRemoval = ({ $ }: Element) => $["tools:node"] === "remove";

/** The names in the first column of the table under a heading. */
function documented(heading: string) {
	const section = read("docs/phone.md").split(`### ${heading}\n`)[1]?.split("\n#")[0];
	const cells = section?.match(/^\| `[^|]+(?=\| \w)/gm) ?? [];
	return new Set(cells.join().match(/\w+/g));
}

/** Gradle merges these in, and introspection doesn't. */
function permissionsOfLibraries() {
	return Object.keys(JSON.parse(read("package-lock.json")).packages)
		.map((folder) => path.join(folder, "android/src/main/AndroidManifest.xml"))
		.filter((file) => existsSync(path.join(PROJECT_ROOT, file)))
		.flatMap((file) => [...read(file).matchAll(/<uses-permission[^>]+android:name="(.+?)"/g)])
		.map(([, name]) => name);
}

describe("Android", () => {
	test("asks only for the permissions whose reasons are in docs/phone.md", () => {
		const entries: Element[] = manifest["uses-permission"];
		const removed = entries.filter(isRemoval).map(nameOf);
		const asked = [...entries.map(nameOf), ...permissionsOfLibraries()]
			.filter((name) => !removed.includes(name))
			.map((name) => name?.replace("android.permission.", ""));
		expect(new Set(asked)).toEqual(documented("Android"));
	});

	test("allows no backup, no transfer to a new phone and no cleartext traffic", () => {
		expect(application.$).toMatchObject({
			"android:allowBackup": "false",
			// A transfer ignores allowBackup. These rules leave out the keys, databases and files.
			"android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
			"android:usesCleartextTraffic": "false",
		});
	});

	test("declares one foreground service, for the background connection and for calls", () => {
		expect(application.service.filter((service: Element) => !isRemoval(service))).toMatchObject([
			{ $: { "android:foregroundServiceType": "remoteMessaging|microphone" } },
		]);
	});

	test("leaves the QR scanner no way to report to Google", () => {
		expect(application.service.filter(isRemoval).map(nameOf)).toContainEqual(
			expect.stringMatching(/\.TransportBackendDiscovery$/),
		);
	});
});

describe("iOS", () => {
	test("asks only for the permissions in docs/phone.md, and tells the user why", () => {
		const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
		expect(new Set(asked)).toEqual(documented("iOS"));
		for (const key of asked) expect(ios.infoPlist[key]).toMatch(/^Alcove uses /);
	});

	test("keeps a call's sound going in the background", () => {
		expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
	});

	test("has no entitlements, so no push service", () => {
		expect(ios.entitlements).toEqual({});
	});

	test("allows no cleartext traffic to the internet", () => {
		expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
			NSAllowsArbitraryLoads: false,
			NSAllowsLocalNetworking: true,
		});
	});

	// Introspection skips edits to source files, so this one runs on the template that prebuild uses.
	test("excludes its data from backups before React Native starts", async () => {
		const template = path.join(PROJECT_ROOT, "node_modules/expo/template.tgz");
		const file = "package/ios/HelloWorld/AppDelegate.swift";
		const contents = execFileSync("tar", ["-xzOf", template, file], { encoding: "utf8" });
		const { mods }: ExportedConfig = withoutIosBackup({ name: "Alcove", slug: "alcove" });
		const edited = await mods?.ios?.appDelegate?.({
			...introspected,
			modRequest: {},
			modResults: { contents },
		});
		expect(edited?.modResults.contents).toMatch(/isExcludedFromBackup = true.*startReactNative/s);
	});
});

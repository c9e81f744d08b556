import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { PROJECT_ROOT, runExpo } from "./expo";

const PLATFORMS = ["ios", "android"] as const;
const ENTRY = "/index.ts";
const NEVER_SHIPPED = /^\/(dev|test|bench|scripts|server)\//;

const metadataSchema = z.object({
	fileMetadata: z.record(
		z.enum(PLATFORMS),
		z.object({
			bundle: z.string().endsWith(".hbc"),
			assets: z.array(z.object({ path: z.string() })),
		}),
	),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exported(file: string): string {
	return path.join(PROJECT_ROOT, "dist", file);
}

function readJson(file: string): unknown {
	return JSON.parse(readFileSync(exported(file), "utf8"));
}

function megabytesOf(files: string[]): string {
	return (files.reduce((sum, file) => sum + statSync(exported(file)).size, 0) / 1e6).toFixed(1);
}

console.log("Exporting the iOS and Android bundles to dist/. This takes a few minutes.");
runExpo(["export", "--source-maps", ...PLATFORMS.flatMap((name) => ["--platform", name])]);

const { fileMetadata } = metadataSchema.parse(readJson("metadata.json"));
for (const platform of PLATFORMS) {
	const { bundle, assets } = fileMetadata[platform];
	const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
	// Otherwise a change in how Metro writes paths would let everything through.
	if (!sources.includes(ENTRY)) throw new Error(`The ${platform} source map doesn't list ${ENTRY}`);
	const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
	if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}`);
	const [code, rest] = [[bundle], assets.map((asset) => asset.path)].map(megabytesOf);
	console.log(`${platform}: ${code} MB of Hermes bytecode and ${rest} MB of fonts and pictures`);
}

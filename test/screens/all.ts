import { readdirSync } from "node:fs";

// Jest runs these as one file, since loading the app takes longer than most of their tests.
describe.each(readdirSync(__dirname).filter((file) => file.endsWith(".test.tsx")))("%s", (file) => {
	require(`./${file}`);
});

import { readdirSync } from "node:fs";
// Imported here so that its clean-up follows every test, and not only the first file's.
import "./support/render-app";

// Jest runs these as one file, since loading the app takes longer than most of their tests.
describe.each(readdirSync(__dirname).filter((file) => file.endsWith(".test.tsx")))("%s", (file) => {
	require(`./${file}`);
});

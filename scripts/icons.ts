import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import subsetFont from "subset-font";
import { PROJECT_ROOT } from "./expo";

const IONICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const SOURCE_FOLDERS = ["app", "components"];

const fromIonicons = (file: string): Buffer => readFileSync(require.resolve(`${IONICONS}/${file}`));

function quotedWordsIn(folder: string): string[] {
	return readdirSync(path.join(PROJECT_ROOT, folder), { recursive: true, encoding: "utf8" })
		.filter((file) => /\.tsx?$/.test(file))
		.map((file) => readFileSync(path.join(PROJECT_ROOT, folder, file), "utf8"))
		.flatMap((source) => source.match(/(?<=")[a-z-]+(?=")/g) ?? []);
}

/** Cuts Ionicons down to the outline icons that the screens name. */
async function main(): Promise<void> {
	const everyGlyph: Record<string, number> = JSON.parse(
		`${fromIonicons("glyphmaps/Ionicons.json")}`,
	);
	const glyphs: Record<string, number> = {};
	for (const word of SOURCE_FOLDERS.flatMap(quotedWordsIn).sort()) {
		const codePoint = everyGlyph[`${word}-outline`];
		if (codePoint) glyphs[word] = codePoint;
	}
	const characters = String.fromCodePoint(...Object.values(glyphs));
	const font = await subsetFont(fromIonicons("Fonts/Ionicons.ttf"), characters);
	writeFileSync(path.join(PROJECT_ROOT, "assets/icons.ttf"), font);
	writeFileSync(
		path.join(PROJECT_ROOT, "assets/icons.json"),
		`${JSON.stringify(glyphs, null, "\t")}\n`,
	);
	console.log(`assets/icons.ttf holds ${characters.length} icons.`);
}

void main();

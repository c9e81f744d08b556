import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "@playwright/test";
import { PROJECT_ROOT } from "@/scripts/expo";
import { glows, palettes } from "@/theme/colors";
import { pictureFile } from "./support/shoot";

const MAX_BYTES = 400_000;
const FONT = "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf";
const { light, dark } = glows;
const CARDS = [
	["welcome", "light", dark.green, "No phone number.<br>No email."],
	["chats", "dark", light.amber, "Your people,<br>by Secure ID."],
	["conversation", "light", dark.teal, "Encrypted<br>end to end."],
	["call-group", "dark", light.teal, "Voice and video,<br>in groups too."],
	["contact-info", "light", dark.green, "Know who is at<br>the other end."],
] as const;

const STYLE = `
	main { display: inline-flex; gap: 20px; font: 30px/36px Inter; letter-spacing: -0.8px; }
	section { padding: 32px 28px 28px; border-radius: 40px; }
	p { margin: 0 8px 26px; }
	img { display: block; width: 268px; padding-top: 12px; border: 6px solid ${palettes.light.ink}; border-radius: 30px; }`;

async function inline(type: string, file: string): Promise<string> {
	return `data:${type};base64,${await readFile(file, "base64")}`;
}

async function cardOf([name, scheme, wall, words]: (typeof CARDS)[number]): Promise<string> {
	const { ground } = palettes[scheme];
	const picture = await inline("image/png", pictureFile(name, scheme));
	return `<section style="background: ${wall}; color: ${ground}">
		<p>${words}</p><img src="${picture}" style="background: ${ground}">
	</section>`;
}

test("the README's strip", async ({ page }) => {
	const font = await inline("font/ttf", require.resolve(FONT));
	const cards = await Promise.all(CARDS.map(cardOf));
	await page.setViewportSize({ width: 2000, height: 900 });
	await page.setContent(`
		<style>@font-face { font-family: Inter; src: url(${font}); } ${STYLE}</style>
		<main>${cards.join("")}</main>`);
	const strip = await page.getByRole("main").screenshot({ omitBackground: true });
	await writeFile(path.join(PROJECT_ROOT, "docs/images/screens.png"), strip);
	expect(strip.byteLength).toBeLessThan(MAX_BYTES);
});

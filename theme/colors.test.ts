import { type ColorName, glows, palettes } from "./colors";

const SURFACES_UNDER: Partial<Record<ColorName, ColorName[]>> = {
	text: ["ground", "card", "raised"],
	muted: ["ground", "card", "raised"],
	accent: ["ground", "card"],
	danger: ["ground", "card", "raised", "dangerSoft"],
	warning: ["ground", "warningSoft"],
	onInk: ["ink"],
	mutedOnInk: ["ink"],
	accentOnInk: ["ink"],
	onDanger: ["danger"],
};

// WCAG 2's relative luminance.
function luminance(hex: string) {
	return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
		const channel = Number.parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
		return (
			sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
		);
	}, 0);
}

function isReadable(text: string, surface: string) {
	const ratio = (luminance(text) + 0.05) / (luminance(surface) + 0.05);
	return Math.max(ratio, 1 / ratio) >= 4.5;
}

describe.each(["light", "dark"] as const)("the %s palette", (scheme) => {
	const colors = palettes[scheme];

	test.each(Object.entries(SURFACES_UNDER))("%s is readable on %j", (name, surfaces) => {
		const text = colors[name as ColorName];
		expect(surfaces.filter((surface) => !isReadable(text, colors[surface]))).toEqual([]);
	});

	test("text is readable on every step of the glow", () => {
		expect(Object.values(glows[scheme]).filter((step) => !isReadable(colors.text, step))).toEqual(
			[],
		);
	});
});

export type Scheme = "light" | "dark";

const light = {
	ground: "#FFFFFF",
	card: "#F2F3F2",
	/** Sheets and dialogs, which stand above the ground. */
	raised: "#FFFFFF",
	/** A see-through grey that shows on the ground, on a card and on the glow alike. */
	fill: "#14171512",
	/** Keys on the glow, which the grey would dirty. */
	frost: "#FFFFFF80",
	line: "#DCDFDD",
	outline: "#848A87",
	scrim: "#00000066",
	text: "#111312",
	muted: "#5C625F",
	ink: "#151816",
	onInk: "#FFFFFF",
	mutedOnInk: "#B2B8B5",
	accent: "#08705F",
	accentOnInk: "#5FE3C8",
	danger: "#BF271E",
	dangerSoft: "#FCEBE9",
	onDanger: "#FFFFFF",
	warning: "#734500",
	warningSoft: "#FFEFD2",
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
	ground: "#000000",
	card: "#1B1D1C",
	raised: "#131514",
	fill: "#FFFFFF1C",
	frost: "#FFFFFF1C",
	line: "#2E3230",
	outline: "#747A77",
	scrim: "#000000B3",
	text: "#F5F7F6",
	muted: "#A6ACA9",
	ink: "#E9ECEA",
	onInk: "#111312",
	mutedOnInk: "#565C59",
	accent: "#5FE3C8",
	accentOnInk: "#08705F",
	danger: "#FF8278",
	dangerSoft: "#381512",
	onDanger: "#1F0503",
	warning: "#FFCB7A",
	warningSoft: "#33230A",
};

export const palettes: Record<Scheme, Colors> = { light, dark };

/** The glow from its heart outwards. Text in the `text` colour stays readable on every step. */
export const glows = {
	light: { amber: "#FFC56E", gold: "#F8E2A8", teal: "#8FDCCD", green: "#C9EDDB", haze: "#F1FAF5" },
	dark: { amber: "#AD570A", gold: "#8F6418", teal: "#05736C", green: "#04352B", haze: "#010E0B" },
} satisfies Record<Scheme, Record<string, string>>;

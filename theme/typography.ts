import type { TextStyle } from "react-native";

const regular = "Inter_400Regular";
const medium = "Inter_500Medium";
const semibold = "Inter_600SemiBold";

export const typography = {
	display: { fontFamily: semibold, fontSize: 44, lineHeight: 52, letterSpacing: -1.4 },
	title: { fontFamily: semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
	heading: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
	strong: { fontFamily: semibold, fontSize: 17, lineHeight: 23, letterSpacing: -0.25 },
	body: { fontFamily: regular, fontSize: 17, lineHeight: 23, letterSpacing: -0.25 },
	detail: { fontFamily: regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.15 },
	detailStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.15 },
	note: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
	label: {
		fontFamily: medium,
		fontSize: 13,
		lineHeight: 18,
		letterSpacing: 0.6,
		textTransform: "uppercase",
	},
	caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
	/** Secure IDs and safety numbers, which people compare character by character. */
	code: {
		fontFamily: medium,
		fontSize: 22,
		lineHeight: 30,
		letterSpacing: 1.5,
		fontVariant: ["tabular-nums"],
	},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** For inputs: a line height would push iOS's text off centre, and the frame shows the focus. */
export const inputText = {
	fontFamily: regular,
	fontSize: typography.body.fontSize,
	letterSpacing: typography.body.letterSpacing,
	outlineStyle: "solid",
	outlineWidth: 0,
} satisfies TextStyle;

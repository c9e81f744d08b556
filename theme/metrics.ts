export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { sm: 6, md: 14, bubble: 20, card: 26, pill: 999 } as const;

export const size = {
	/** The smallest thing that a thumb is asked to hit. */
	target: 44,
	control: 48,
	row: 56,
	fab: 60,
	/** Content stops growing here on tablets. */
	readable: 560,
} as const;

export const iconSize = { xs: 15, sm: 18, md: 22, lg: 26, xl: 34 } as const;

export const avatarSize = { sm: 32, md: 40, lg: 52, xl: 96 } as const;

/** The full width of a phone, and a centred strip of anything wider. */
export const column = { width: "100%", maxWidth: size.readable, alignSelf: "center" } as const;

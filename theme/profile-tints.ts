/** Tells a person's profiles apart. Each carries `onInk` text. */
export const profileTints = {
	light: { teal: "#08705F", amber: "#8F5600", blue: "#1F5FBF", rose: "#B02A63", violet: "#6B46C1" },
	dark: { teal: "#5FE3C8", amber: "#FFCB7A", blue: "#8FBCFF", rose: "#FF9EC4", violet: "#C4ADFF" },
};

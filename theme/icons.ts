import createIconSet from "@expo/vector-icons/createIconSet";
import glyphs from "../assets/icons.json";

/** An Ionicons name without its "-outline" ending. After naming a new one, run `npm run icons`. */
export type IconName = keyof typeof glyphs;

export const Icons = createIconSet<IconName, "icons">(
	glyphs,
	"icons",
	require("../assets/icons.ttf"),
);

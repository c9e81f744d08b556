import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { type ColorName, iconSize, useTheme } from "@/theme";

type Outlined<Glyph> = Glyph extends `${infer Name}-outline` ? Name : never;

/** An Ionicons name without its "-outline" ending. */
export type IconName = Outlined<keyof typeof Ionicons.glyphMap>;

interface IconProps {
	name: IconName;
	size?: keyof typeof iconSize;
	color?: ColorName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = "md", color = "text" }: IconProps): ReactElement {
	const { colors } = useTheme();
	return (
		<Ionicons aria-hidden name={`${name}-outline`} size={iconSize[size]} color={colors[color]} />
	);
}

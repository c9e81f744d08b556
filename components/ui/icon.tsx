import type { ReactElement } from "react";
import { type ColorName, iconSize, useTheme } from "@/theme";
import { type IconName, Icons } from "@/theme/icons";

export type { IconName };

interface IconProps {
	name: IconName;
	size?: keyof typeof iconSize;
	color?: ColorName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = "md", color = "text" }: IconProps): ReactElement {
	const { colors } = useTheme();
	return <Icons aria-hidden name={name} size={iconSize[size]} color={colors[color]} />;
}

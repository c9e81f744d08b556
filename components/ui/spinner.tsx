import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { type ColorName, useTheme } from "@/theme";

export function Spinner({ color = "muted" }: { color?: ColorName }): ReactElement {
	return <ActivityIndicator aria-label="Working" color={useTheme().colors[color]} />;
}

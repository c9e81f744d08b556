import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect } from "react";
import { useTheme } from "@/theme";

/** Keeps the status bar, and the window behind the screens, in the app's scheme. */
export function SystemBars(): ReactElement {
	const { scheme, colors } = useTheme();
	useEffect(() => {
		void setBackgroundColorAsync(colors.ground);
	}, [colors]);
	return <StatusBar style={scheme === "dark" ? "light" : "dark"} />;
}

import { createContext, type ReactElement, type ReactNode, use } from "react";
import { useColorScheme } from "react-native";
import { type Colors, palettes, type Scheme } from "./colors";

export interface Theme {
	scheme: Scheme;
	colors: Colors;
}

const themes: Record<Scheme, Theme> = {
	light: { scheme: "light", colors: palettes.light },
	dark: { scheme: "dark", colors: palettes.dark },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
	appearance: Scheme | "system";
	children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const scheme = appearance === "system" ? systemScheme : appearance;
	return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
	return use(ThemeContext);
}

import { StyleSheet } from "react-native";
import { type Colors, palettes } from "./colors";
import { useTheme } from "./theme-provider";

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	describe: (colors: Colors) => Styles,
): () => Styles {
	const sheets = {
		light: StyleSheet.create(describe(palettes.light)),
		dark: StyleSheet.create(describe(palettes.dark)),
	};
	return function useStyles(): Styles {
		return sheets[useTheme().scheme];
	};
}

export { type ColorName, glows } from "./colors";
export { avatarSize, column, iconSize, radius, size, space } from "./metrics";
export { ThemeProvider, useTheme } from "./theme-provider";
export { themedStyles } from "./themed-styles";
export { inputText, type TextVariant, typography } from "./typography";

import { type ReactElement, useState } from "react";
import { TextInput, View } from "react-native";
import { inputText, radius, size, space, themedStyles, useTheme } from "@/theme";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

interface SearchPillProps {
	value: string;
	autoFocus?: boolean;
	onChangeText: (text: string) => void;
}

export function SearchPill({ value, autoFocus, onChangeText }: SearchPillProps): ReactElement {
	const styles = useStyles();
	const { colors, scheme } = useTheme();
	const [isFocused, setFocused] = useState(false);
	return (
		<View style={[styles.pill, isFocused && styles.focused]}>
			<Icon name="search" size="sm" color="muted" />
			<TextInput
				aria-label="Search"
				placeholder="Search"
				placeholderTextColor={colors.muted}
				keyboardAppearance={scheme}
				maxFontSizeMultiplier={2}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				autoFocus={autoFocus}
				value={value}
				onChangeText={onChangeText}
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
				style={styles.input}
			/>
			{value !== "" && (
				<IconButton label="Clear" icon="close" variant="plain" onPress={() => onChangeText("")} />
			)}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	pill: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: size.control,
		paddingStart: space.lg,
		borderRadius: radius.pill,
		borderWidth: 1,
		borderColor: colors.card,
		backgroundColor: colors.card,
	},
	focused: { borderColor: colors.outline },
	input: {
		...inputText,
		flex: 1,
		minWidth: 0,
		minHeight: size.target,
		paddingHorizontal: space.sm,
		color: colors.text,
	},
}));

import type { ReactElement } from "react";
import { TextInput, type TextInputKeyPressEvent } from "react-native";
import { inputText, size, space, themedStyles, useTheme } from "@/theme";

const TALLEST = 148;

/** Only a real keyboard reports Shift. On a phone's own, Return starts a new line. */
function isSendKey(press: { key: string; shiftKey?: boolean; isComposing?: boolean }): boolean {
	return press.key === "Enter" && press.shiftKey === false && !press.isComposing;
}

interface ComposerInputProps {
	value: string;
	onChangeText: (text: string) => void;
	onSubmit?: () => void;
}

export function ComposerInput({ value, onChangeText, onSubmit }: ComposerInputProps): ReactElement {
	const styles = useStyles();
	const { colors, scheme } = useTheme();

	function submitOnEnter(event: TextInputKeyPressEvent): void {
		if (!isSendKey(event.nativeEvent)) return;
		event.preventDefault();
		onSubmit?.();
	}

	return (
		<TextInput
			multiline
			aria-label="Message"
			placeholder="Message"
			placeholderTextColor={colors.muted}
			keyboardAppearance={scheme}
			maxFontSizeMultiplier={2}
			value={value}
			onChangeText={onChangeText}
			onKeyPress={submitOnEnter}
			style={styles.pill}
		/>
	);
}

const useStyles = themedStyles((colors) => ({
	pill: {
		...inputText,
		flex: 1,
		minWidth: 0,
		minHeight: size.control,
		maxHeight: TALLEST,
		paddingHorizontal: space.lg,
		paddingVertical: space.md + 1,
		borderRadius: size.control / 2,
		backgroundColor: colors.card,
		color: colors.text,
	},
}));

import type { ReactElement, ReactNode, Ref } from "react";
import { TextInput, type TextInputKeyPressEvent, View } from "react-native";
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
	ref: Ref<TextInput>;
	/** Stands at the end of the pill. */
	children: ReactNode;
}

export function ComposerInput({
	value,
	onChangeText,
	onSubmit,
	ref,
	children,
}: ComposerInputProps): ReactElement {
	const styles = useStyles();
	const { colors, scheme } = useTheme();

	function submitOnEnter(event: TextInputKeyPressEvent): void {
		if (!isSendKey(event.nativeEvent)) return;
		event.preventDefault();
		onSubmit?.();
	}

	return (
		<View style={styles.pill}>
			<TextInput
				ref={ref}
				multiline
				aria-label="Message"
				placeholder="Message"
				placeholderTextColor={colors.muted}
				keyboardAppearance={scheme}
				maxFontSizeMultiplier={2}
				value={value}
				onChangeText={onChangeText}
				onKeyPress={submitOnEnter}
				style={styles.input}
			/>
			{children}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	pill: {
		flex: 1,
		flexDirection: "row",
		alignItems: "flex-end",
		borderRadius: size.control / 2,
		backgroundColor: colors.card,
	},
	input: {
		...inputText,
		flex: 1,
		minWidth: 0,
		minHeight: size.control,
		maxHeight: TALLEST,
		paddingHorizontal: space.lg,
		paddingVertical: space.md + 1,
		color: colors.text,
	},
}));

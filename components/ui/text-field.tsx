import { type ReactElement, type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { inputText, radius, size, space, themedStyles, useTheme } from "@/theme";
import { ErrorText } from "./error-text";
import { Text } from "./text";

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
	label: string;
	hint?: string;
	error?: string | null;
	/** A small control inside the field's far end. */
	trailing?: ReactNode;
}

export function TextField({
	label,
	hint,
	error,
	trailing,
	style,
	...rest
}: TextFieldProps): ReactElement {
	const styles = useStyles();
	const { colors, scheme } = useTheme();
	const [isFocused, setFocused] = useState(false);
	return (
		<View style={styles.field}>
			<Text aria-hidden variant="label" color="muted" style={styles.inset}>
				{label}
			</Text>
			<View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
				<TextInput
					aria-label={label}
					keyboardAppearance={scheme}
					maxFontSizeMultiplier={2}
					placeholderTextColor={colors.muted}
					onFocus={() => setFocused(true)}
					onBlur={() => setFocused(false)}
					style={[styles.input, style]}
					{...rest}
				/>
				{trailing}
			</View>
			{error ? <ErrorText message={error} style={styles.inset} /> : null}
			{hint && !error ? (
				<Text variant="note" color="muted" style={styles.inset}>
					{hint}
				</Text>
			) : null}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	field: { gap: space.sm },
	inset: { paddingHorizontal: space.lg },
	frame: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: radius.card,
		borderWidth: 1.5,
		borderColor: colors.card,
		backgroundColor: colors.card,
	},
	focused: { borderColor: colors.ink },
	invalid: { borderColor: colors.danger },
	input: {
		...inputText,
		flex: 1,
		minWidth: 0,
		minHeight: size.control,
		paddingHorizontal: space.lg,
		color: colors.text,
	},
}));

import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { PIN_LENGTH } from "@/src/shell/lock";
import { inputText, radius, size, space, themedStyles } from "@/theme";

const PLACES = Array.from({ length: PIN_LENGTH }, (_, index) => index);

interface PinDotsProps {
	digits: string;
	onChange: (text: string) => void;
	disabled: boolean;
}

/** A dot for each digit, under an unseen input that serves screen readers and hardware keyboards. */
export function PinDots({ digits, onChange, disabled }: PinDotsProps): ReactElement {
	const styles = useStyles();
	const input = useRef<TextInput>(null);
	useEffect(() => {
		if (!disabled) input.current?.focus();
	}, [disabled]);

	return (
		<View style={[styles.dots, disabled && styles.disabled]}>
			{PLACES.map((place) => (
				<View key={place} style={[styles.dot, place < digits.length && styles.filled]} />
			))}
			<TextInput
				ref={input}
				aria-label="PIN"
				aria-disabled={disabled}
				editable={!disabled}
				value={digits}
				onChangeText={onChange}
				keyboardType="number-pad"
				showSoftInputOnFocus={false}
				autoComplete="off"
				secureTextEntry
				caretHidden
				contextMenuHidden
				style={[StyleSheet.absoluteFill, styles.input]}
			/>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	dots: { flexDirection: "row", alignItems: "center", gap: space.lg, height: size.target },
	disabled: { opacity: 0.4 },
	dot: {
		width: space.lg,
		height: space.lg,
		borderRadius: radius.pill,
		borderWidth: 1.5,
		borderColor: colors.text,
	},
	filled: { backgroundColor: colors.text },
	input: { ...inputText, opacity: 0 },
}));

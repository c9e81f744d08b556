import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { radius, size, space, themedStyles } from "@/theme";

const ROWS = ["123", "456", "789"];

interface KeypadProps {
	onDigit: (digit: string) => void;
	onErase: () => void;
	disabled: boolean;
	/** A control for the empty corner. */
	corner?: ReactNode;
}

/** The app's own keys, so that no third-party keyboard sees a PIN. */
export function Keypad({ onDigit, onErase, disabled, corner }: KeypadProps): ReactElement {
	const styles = useStyles();
	const keyFor = (digit: string): ReactElement => (
		<Touchable
			key={digit}
			disabled={disabled}
			pressedScale={0.92}
			onPress={() => onDigit(digit)}
			style={[styles.cell, styles.key]}
		>
			<Text variant="code" maxFontSizeMultiplier={1.4}>
				{digit}
			</Text>
		</Touchable>
	);
	return (
		<View style={styles.pad}>
			{ROWS.map((digits) => (
				<View key={digits} style={styles.row}>
					{[...digits].map(keyFor)}
				</View>
			))}
			<View style={styles.row}>
				<View style={styles.cell}>{corner}</View>
				{keyFor("0")}
				<View style={styles.cell}>
					<IconButton
						label="Erase last digit"
						icon="backspace"
						variant="plain"
						size="md"
						disabled={disabled}
						onPress={onErase}
					/>
				</View>
			</View>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	pad: {
		flexGrow: 1,
		alignSelf: "center",
		gap: space.sm,
		width: "100%",
		maxWidth: 300,
		maxHeight: 288,
	},
	row: { flexGrow: 1, flexDirection: "row", gap: space.sm },
	cell: { flex: 1, alignItems: "center", justifyContent: "center", minHeight: size.control },
	key: { borderRadius: radius.pill, backgroundColor: colors.frost },
}));

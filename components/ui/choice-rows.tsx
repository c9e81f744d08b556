import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { iconSize, radius, themedStyles } from "@/theme";
import { Icon } from "./icon";
import { Row } from "./row";
import { Touchable } from "./touchable";

interface ChoiceProps
	extends Pick<ComponentProps<typeof Row>, "label" | "detail" | "icon" | "leading"> {
	isChecked: boolean;
	onPress: () => void;
}

/** One of several, of which exactly one is chosen. */
export function RadioRow({ isChecked, onPress, ...row }: ChoiceProps): ReactElement {
	return (
		<Touchable role="radio" aria-checked={isChecked} onPress={onPress}>
			<Row {...row} trailing={isChecked && <Icon name="checkmark" />} />
		</Touchable>
	);
}

/** One of several, of which any can be chosen. */
export function CheckRow({ isChecked, onPress, ...row }: ChoiceProps): ReactElement {
	const styles = useStyles();
	const mark = (
		<View style={[styles.ring, isChecked && styles.filled]}>
			{isChecked && <Icon name="checkmark" size="sm" color="onInk" />}
		</View>
	);
	return (
		<Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
			<Row {...row} trailing={mark} />
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	ring: {
		alignItems: "center",
		justifyContent: "center",
		width: iconSize.lg,
		height: iconSize.lg,
		borderRadius: radius.pill,
		borderWidth: 1.5,
		borderColor: colors.outline,
	},
	filled: { borderColor: colors.ink, backgroundColor: colors.ink },
}));

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { PROFILE_COLORS, type ProfileSettings } from "@/src/shell/records";
import { radius, size, space } from "@/theme";
import { useTints } from "./useTints";

interface ColorPickerProps {
	value: ProfileSettings["color"];
	onChange: (color: ProfileSettings["color"]) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
	const tints = useTints();
	return (
		<View role="radiogroup" aria-label="Colour" style={styles.swatches}>
			{PROFILE_COLORS.map((color) => (
				<Touchable
					key={color}
					role="radio"
					aria-label={color}
					aria-checked={color === value}
					pressedScale={0.9}
					onPress={() => onChange(color)}
					style={[styles.swatch, { backgroundColor: tints[color] }]}
				>
					{color === value && <Icon name="checkmark" color="onInk" />}
				</Touchable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	swatches: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.lg },
	swatch: {
		alignItems: "center",
		justifyContent: "center",
		width: size.target,
		height: size.target,
		borderRadius: radius.pill,
	},
});

import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { radius, space, themedStyles } from "@/theme";

export function Card({ style, ...rest }: ViewProps): ReactElement {
	return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
	card: {
		gap: space.md,
		padding: space.lg,
		borderRadius: radius.card,
		backgroundColor: colors.card,
	},
}));

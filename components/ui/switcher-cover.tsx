import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAppPhase } from "@/hooks/useAppPhase";
import { themedStyles } from "@/theme";
import { Logo } from "./logo";

/** What the app switcher shows in place of a chat. */
export function SwitcherCover(): ReactElement | null {
	const styles = useStyles();
	if (useAppPhase() === "active") return null;
	return (
		<View role="img" aria-label="Alcove is hidden" style={[StyleSheet.absoluteFill, styles.cover]}>
			<Logo size={112} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	cover: {
		zIndex: 2,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.ground,
	},
}));

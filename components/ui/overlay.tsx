import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space, themedStyles } from "@/theme";
import { Layer } from "./layer";
import { useArrival } from "./useArrival";

const RISE = { bottom: 160, center: 16 };

interface OverlayProps {
	/** The accessible name. */
	label: string;
	placement: "bottom" | "center";
	onClose: () => void;
	children: ReactNode;
}

/** The panel and scrim of sheets and dialogs. */
export function Overlay({ label, placement, onClose, children }: OverlayProps): ReactElement {
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();
	const fade = useArrival(0);
	const rise = useArrival(RISE[placement]);
	const margins = { marginTop: top + space.xl, marginBottom: Math.max(bottom, space.sm) };

	return (
		<Layer label={label} onClose={onClose}>
			<KeyboardAvoidingView behavior="padding" style={[styles.stage, styles[placement]]}>
				<Animated.View style={[styles.panel, margins, rise]}>
					<ScrollView
						bounces={false}
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={styles.content}
					>
						{children}
					</ScrollView>
				</Animated.View>
				<Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
					<Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
				</Animated.View>
			</KeyboardAvoidingView>
		</Layer>
	);
}

const useStyles = themedStyles((colors) => ({
	stage: { flex: 1, alignItems: "center" },
	bottom: { justifyContent: "flex-end", paddingHorizontal: space.sm },
	center: { justifyContent: "center", paddingHorizontal: space.lg },
	scrim: { backgroundColor: colors.scrim },
	panel: {
		zIndex: 1,
		flexShrink: 1,
		width: "100%",
		maxWidth: size.readable,
		overflow: "hidden",
		borderRadius: radius.card + space.sm,
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: colors.line,
		backgroundColor: colors.raised,
	},
	content: { gap: space.md, padding: space.lg },
}));

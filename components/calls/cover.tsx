import { type ReactElement, type ReactNode, useEffect } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface CoverProps {
	label: string;
	/** Android's Back button. */
	onBack: () => void;
	children: ReactNode;
}

/** Fills the screen, above any sheet or dialog that is open. */
export function Cover({ label, onBack, children }: CoverProps): ReactElement {
	// A field underneath, such as Unlock's, must not put the keyboard over Accept.
	useEffect(() => {
		Keyboard.dismiss();
		const subscription = Keyboard.addListener("keyboardDidShow", Keyboard.dismiss);
		return () => subscription.remove();
	}, []);

	// iOS won't present a modal while another is up.
	if (Platform.OS === "ios") {
		return (
			<FullWindowOverlay>
				<View onAccessibilityEscape={onBack} style={StyleSheet.absoluteFill}>
					{children}
				</View>
			</FullWindowOverlay>
		);
	}
	return (
		<Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onBack}>
			{children}
		</Modal>
	);
}

import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { SwitcherCover } from "./switcher-cover";

export interface LayerProps {
	/** The accessible name. */
	label: string;
	/** Android's Back, Escape, or VoiceOver's scrub. */
	onClose: () => void;
	/**
	 * On iOS a layer hides even the system's pickers and share sheet. One that opens them fills only
	 * its parent, and so has to be its screen's last child.
	 */
	opensSystemSheets?: boolean;
	children: ReactNode;
}

/** Fills the screen above all that is open, and confines the focus. It goes with whatever draws it. */
export function Layer({ label, onClose, opensSystemSheets, children }: LayerProps): ReactElement {
	useLayoutEffect(() => {
		if (Keyboard.isVisible()) Keyboard.dismiss();
	}, []);

	// A layer is drawn above the root's cover, so it needs its own.
	const covered = (
		<>
			{children}
			<SwitcherCover />
		</>
	);

	// No Modal here: iOS won't show a second one, nor take one away from under a system sheet.
	if (Platform.OS === "ios") {
		const contents = (
			<View
				aria-modal
				aria-label={label}
				collapsable={false}
				onAccessibilityEscape={onClose}
				style={StyleSheet.absoluteFill}
			>
				{covered}
			</View>
		);
		return opensSystemSheets ? contents : <FullWindowOverlay>{contents}</FullWindowOverlay>;
	}
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={label}
			onRequestClose={onClose}
		>
			{covered}
		</Modal>
	);
}

import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FeedbackProvider } from "@/components/ui/feedback-provider";
import { ScreenFrame } from "@/components/ui/screen";
import { ThemeProvider } from "@/theme";

interface DarkroomProps {
	/** The accessible name. */
	label: string;
	onClose: () => void;
	children: ReactNode;
}

/** A full black screen over the chat, for looking at a picture or taking one. */
export function Darkroom({ label, onClose, children }: DarkroomProps): ReactElement {
	const { bottom } = useSafeAreaInsets();
	return (
		<Modal
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={label}
			onRequestClose={onClose}
		>
			<StatusBar style="light" />
			{/* On Android a modal is a window of its own, outside the app's gesture root. */}
			<GestureHandlerRootView style={styles.fill}>
				<ThemeProvider appearance="dark">
					<FeedbackProvider>
						<ScreenFrame>
							<View style={[styles.fill, { marginBottom: bottom }]}>{children}</View>
						</ScreenFrame>
					</FeedbackProvider>
				</ThemeProvider>
			</GestureHandlerRootView>
		</Modal>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

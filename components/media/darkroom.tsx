import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FeedbackProvider } from "@/components/ui/feedback-provider";
import { Layer, type LayerProps } from "@/components/ui/layer";
import { ScreenFrame } from "@/components/ui/screen";
import { ThemeProvider } from "@/theme";

/** A full black screen over the chat, for looking at a picture or taking one. */
export function Darkroom({ children, ...layer }: LayerProps): ReactElement {
	const { bottom } = useSafeAreaInsets();
	return (
		<Layer {...layer}>
			<StatusBar style="light" />
			{/* On Android a layer is a window of its own, outside the app's gesture root. */}
			<GestureHandlerRootView style={styles.fill}>
				<ThemeProvider appearance="dark">
					<FeedbackProvider>
						<ScreenFrame>
							<View style={[styles.fill, { marginBottom: bottom }]}>{children}</View>
						</ScreenFrame>
					</FeedbackProvider>
				</ThemeProvider>
			</GestureHandlerRootView>
		</Layer>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

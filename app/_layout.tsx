import { useFonts } from "expo-font";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { CallLayer } from "@/components/calls/call-layer";
import { Gate } from "@/components/shell/gate";
import { preloadScreens } from "@/components/shell/preload";
import { SystemBars } from "@/components/shell/system-bars";
import { SwitcherCover } from "@/components/ui/switcher-cover";
import { useDevice } from "@/contexts/device";
import { useShell } from "@/contexts/shell";
import { useObserved } from "@/hooks/useObserved";
import { ThemeProvider } from "@/theme";
import { fontFiles } from "@/theme/fonts";

export { CrashScreen as ErrorBoundary } from "@/components/shell/crash-screen";

/** Puts Chats behind a screen that a link opened. */
export const unstable_settings = { anchor: "(tabs)" };

void preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
	const { clock } = useDevice();
	const shell = useShell();
	const { appearance } = useObserved(shell.preferences);
	const [hasFonts, fontError] = useFonts(fontFiles);
	const isReady = useObserved(shell.startup) !== "starting" && (hasFonts || fontError !== null);

	useEffect(() => {
		if (!isReady) return;
		hideSplash();
		void preloadScreens(clock);
	}, [isReady, clock]);

	if (!isReady) return null;
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<ThemeProvider appearance={appearance}>
					<SystemBars />
					<CallLayer>
						<Gate />
					</CallLayer>
					<SwitcherCover />
				</ThemeProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}

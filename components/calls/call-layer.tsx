import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { ClientContext } from "@/contexts/client";
import { useShell } from "@/contexts/shell";
import { useIsCallOnScreen } from "@/hooks/useIsCallOnScreen";
import { useObserved } from "@/hooks/useObserved";
import { useValue } from "@/hooks/useValue";
import { currentCall, endedCall, incomingCall } from "@/src/stores/calls";
import { CALL_BAR_HEIGHT, CallBar } from "./call-bar";
import { CallScreen } from "./call-screen";
import { Cover } from "./cover";
import { EndedScreen } from "./ended-screen";
import { IncomingScreen } from "./incoming-screen";

/** Draws any profile's call over the rest of the app, the lock included. */
export function CallLayer({ children }: { children: ReactNode }): ReactElement {
	const line = useObserved(useShell().switchboard.line);
	const isCovered = useIsCallOnScreen();
	const insets = useSafeAreaInsets();
	// Every screen keeps clear of the status bar, so a taller one makes room for the call's bar.
	const top = insets.top + (line && !isCovered ? CALL_BAR_HEIGHT : 0);
	return (
		<>
			<SafeAreaInsetsContext value={{ ...insets, top }}>
				<View aria-hidden={isCovered} collapsable={false} style={styles.app}>
					{children}
				</View>
			</SafeAreaInsetsContext>
			{line && (
				<ClientContext key={line.id} value={line.client}>
					{isCovered ? <CallScreens /> : <CallBar />}
				</ClientContext>
			)}
		</>
	);
}

function CallScreens(): ReactElement {
	const { isMinimized } = useShell().switchboard;
	const call = useValue(currentCall);
	const incoming = useValue(incomingCall);
	const ended = useValue(endedCall);
	return (
		<Cover label={incoming ? "Incoming call" : "Call"} onClose={() => isMinimized.set(!incoming)}>
			{call && <CallScreen call={call} />}
			{incoming && <IncomingScreen key={incoming.callId} call={incoming} />}
			{ended && !call && !incoming && <EndedScreen {...ended} />}
		</Cover>
	);
}

const styles = StyleSheet.create({ app: { flex: 1 } });

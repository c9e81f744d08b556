import { getRandomValues } from "expo-crypto";
import { addNetworkStateListener } from "expo-network";
import { AppState, type AppStateStatus } from "react-native";
import type { AppPhase, Clock, Lifecycle, LogSink, NetworkMonitor } from "@/src/ports/system";
import { giveWay } from "./give-way";

// Not getRandomBytes, which can fall back to Math.random in a development build.
export function randomBytes(length: number): Uint8Array {
	return getRandomValues(new Uint8Array(length));
}

export const clock: Clock = {
	now: () => Date.now(),
	monotonic: () => performance.now(),
	giveWay,
};

export const network: NetworkMonitor = {
	onChange(listener) {
		let last: string | undefined;
		const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
			// Android also reports each change of signal strength, which would restart a call's ICE.
			const state = [type, isConnected, isInternetReachable].join();
			if (state !== last) listener(isConnected !== false);
			last = state;
		});
		return () => subscription.remove();
	},
};

function toPhase(state: AppStateStatus): AppPhase {
	return state === "active" || state === "background" ? state : "inactive";
}

export const lifecycle: Lifecycle = {
	phase: () => toPhase(AppState.currentState),
	onChange(listener) {
		const subscription = AppState.addEventListener("change", (state) => listener(toPhase(state)));
		return () => subscription.remove();
	},
};

// biome-ignore lint/suspicious/noConsole: this is the app's one way to the system log
export const log: LogSink = (level, line) => console[level](line);

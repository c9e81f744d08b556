import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Lets Android's Back undo a step within a screen. With no handler, it leaves the screen as usual. */
export function useBackButton(onBack: (() => void) | undefined): void {
	const isFocused = useIsFocused();
	useEffect(() => {
		if (!onBack || !isFocused || Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			onBack();
			return true;
		});
		return () => subscription.remove();
	}, [onBack, isFocused]);
}

import { useIsFocused } from "expo-router";
import { useAppPhase } from "./useAppPhase";
import { useIsCallOnScreen } from "./useIsCallOnScreen";

/** Whether the user can see this route now. */
export function useIsSeen(): boolean {
	const isFocused = useIsFocused();
	const isCovered = useIsCallOnScreen();
	return useAppPhase() === "active" && isFocused && !isCovered;
}

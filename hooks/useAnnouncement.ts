import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader speak a message as it appears, which the alert role alone doesn't. */
export function useAnnouncement(message: string): void {
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
}

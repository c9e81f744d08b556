import { useIsFocused } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";
import { useClient } from "@/contexts/client";
import { type Chat, chats } from "@/src/stores/chats";
import { rowsOf } from "./useRows";

const COVERED_LAG_MS = 400;

/** Every chat. A covered screen follows a moment behind, so that the chat in front is drawn first. */
export function useChats(): readonly Chat[] {
	const rows = rowsOf(useClient().store, chats);
	const isFocused = useIsFocused();
	const subscribe = useCallback(
		(onChange: () => void) => {
			if (isFocused) return rows.subscribe(onChange);
			let timer: ReturnType<typeof setTimeout> | undefined;
			const stop = rows.subscribe(() => {
				clearTimeout(timer);
				timer = setTimeout(onChange, COVERED_LAG_MS);
			});
			return () => {
				stop();
				clearTimeout(timer);
			};
		},
		[rows, isFocused],
	);
	return useSyncExternalStore(subscribe, rows.get);
}

import { useSyncExternalStore } from "react";
import { useDevice } from "@/contexts/device";
import type { AppPhase } from "@/src/ports/system";

export function useAppPhase(): AppPhase {
	const { lifecycle } = useDevice();
	return useSyncExternalStore(
		(notify) => lifecycle.onChange(notify),
		() => lifecycle.phase(),
	);
}

import { useShell } from "@/contexts/shell";
import { useObserved } from "./useObserved";

/** Whether a call's screen is covering all the others. */
export function useIsCallOnScreen(): boolean {
	const { line, isMinimized } = useShell().switchboard;
	const isAside = useObserved(isMinimized);
	return useObserved(line) !== null && !isAside;
}

import { connectionStatus } from "@/src/stores/connection";
import { useValue } from "./useValue";

export function useIsOnline(): boolean {
	return useValue(connectionStatus) === "online";
}

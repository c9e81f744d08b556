import { useSyncExternalStore } from "react";
import type { Observable } from "@/src/support/observable";

export function useObserved<Content>({ subscribe, get }: Observable<Content>): Content {
	return useSyncExternalStore(subscribe, get);
}

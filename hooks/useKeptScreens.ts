import { useNavigationContainerRef } from "expo-router";
import { type RefObject, useEffect, useLayoutEffect, useState } from "react";
import { useClient } from "@/contexts/client";
import { useShell } from "@/contexts/shell";

type RootState = ReturnType<ReturnType<typeof useNavigationContainerRef>["getRootState"]>;

export interface KeptScreens {
	accountId: string;
	stack: RootState["routes"][number]["state"];
}

/**
 * Brings back the screens that the lock took away, and says when the stack may mount. That is never
 * in the commit that removes another profile's stack, whose routes it would inherit.
 */
export function useKeptScreens(keptRef: RefObject<KeptScreens | null>): boolean {
	const navigation = useNavigationContainerRef();
	const accountId = useClient().identity.id;
	const { destination } = useShell();
	const [isPlaced, setPlaced] = useState(false);

	useEffect(() => {
		const kept = keptRef.current;
		if (kept?.accountId === accountId && !destination.get()) {
			const root = navigation.getRootState();
			const routes = root.routes.map((route) => ({ ...route, state: kept.stack }));
			navigation.resetRoot({ ...root, routes });
		}
		setPlaced(true);
	}, [navigation, destination, accountId, keptRef]);

	// A layout effect, because the stack clears its state in a passive one.
	useLayoutEffect(
		() => () => {
			keptRef.current = { accountId, stack: navigation.current?.getRootState().routes[0]?.state };
		},
		[navigation, accountId, keptRef],
	);

	return isPlaced;
}

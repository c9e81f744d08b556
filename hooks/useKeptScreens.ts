import { useNavigationContainerRef } from "expo-router";
import { type RefObject, useEffect, useLayoutEffect, useState } from "react";
import { useShell } from "@/contexts/shell";

type RootState = ReturnType<ReturnType<typeof useNavigationContainerRef>["getRootState"]>;

export interface KeptScreens {
	profileId: string;
	stack: RootState["routes"][number]["state"];
}

/**
 * Brings back the screens that the lock took away, and says when the stack may mount. That is never
 * in the commit that removes another profile's stack, whose routes it would inherit.
 */
export function useKeptScreens(profileId: string, keptRef: RefObject<KeptScreens | null>): boolean {
	const navigation = useNavigationContainerRef();
	const { destination } = useShell();
	const [isPlaced, setPlaced] = useState(false);

	useEffect(() => {
		const kept = keptRef.current;
		if (kept?.profileId === profileId && !destination.get()) {
			const root = navigation.getRootState();
			const routes = root.routes.map((route) => ({ ...route, state: kept.stack }));
			navigation.resetRoot({ ...root, routes });
		}
		setPlaced(true);
	}, [navigation, destination, profileId, keptRef]);

	// A layout effect, because the stack clears its state in a passive one.
	useLayoutEffect(
		() => () => {
			keptRef.current = { profileId, stack: navigation.current?.getRootState().routes[0]?.state };
		},
		[navigation, profileId, keptRef],
	);

	return isPlaced;
}

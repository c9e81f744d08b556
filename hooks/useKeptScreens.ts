import { useNavigationContainerRef } from "expo-router";
import { type RefObject, useEffect, useLayoutEffect, useState } from "react";
import { useClient } from "@/contexts/client";
import { useShell } from "@/contexts/shell";

type RootState = ReturnType<ReturnType<typeof useNavigationContainerRef>["getRootState"]>;

export interface KeptScreens {
	accountId: string;
	/** The root layout's route, whose state is the stack. */
	layout: RootState["routes"][number] | undefined;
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
		if (kept?.layout && kept.accountId === accountId && !destination.get()) {
			const root = navigation.getRootState();
			// A link that came during the lock waits in the route's params.
			const hasLink = root.routes[0]?.params !== kept.layout.params;
			if (!hasLink) navigation.resetRoot({ ...root, routes: [kept.layout] });
		}
		setPlaced(true);
	}, [navigation, destination, accountId, keptRef]);

	// A layout effect, because the stack clears its state in a passive one.
	useLayoutEffect(
		() => () => {
			keptRef.current = { accountId, layout: navigation.current?.getRootState().routes[0] };
		},
		[navigation, accountId, keptRef],
	);

	return isPlaced;
}

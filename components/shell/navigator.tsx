import { Stack, usePathname, useRouter } from "expo-router";
import { type ReactElement, type RefObject, useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useProfile } from "@/contexts/profile";
import { useShell } from "@/contexts/shell";
import { type KeptScreens, useKeptScreens } from "@/hooks/useKeptScreens";
import { useObserved } from "@/hooks/useObserved";
import { useTheme } from "@/theme";

interface NavigatorProps {
	keptRef: RefObject<KeptScreens | null>;
}

/** The routes of the profile in front. */
export function Navigator({ keptRef }: NavigatorProps): ReactElement | null {
	const { id: profileId } = useProfile();
	const { notifications } = useShell();
	const { colors } = useTheme();
	const animation = useReducedMotion() ? "fade" : "default";
	useEffect(() => notifications.askOnce(), [notifications]);

	if (!useKeptScreens(keptRef)) return null;
	return (
		<>
			<Stack
				screenOptions={({ route }) => ({
					animation,
					headerShown: false,
					contentStyle: { backgroundColor: colors.ground },
					// From iOS 26 a swipe anywhere would go back, and none could reply.
					...(route.name === "chat/[id]" && { fullScreenGestureEnabled: false }),
				})}
			/>
			<Wayfinder profileId={profileId} />
		</>
	);
}

/** Tells the shell which route is showing, and goes where the shell asks. */
function Wayfinder({ profileId }: { profileId: string }): null {
	const { destination, whereabouts } = useShell();
	const router = useRouter();
	const href = usePathname();
	const wanted = useObserved(destination);

	useEffect(() => {
		whereabouts.set({ profileId, href });
		return () => whereabouts.set(null);
	}, [whereabouts, profileId, href]);

	useEffect(() => {
		if (wanted?.profileId !== profileId) return;
		destination.set(null);
		if (router.canDismiss()) router.dismissAll();
		router.navigate(wanted.href);
	}, [wanted, destination, router, profileId]);

	return null;
}

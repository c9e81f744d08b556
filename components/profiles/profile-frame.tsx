import type { ReactElement, ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useProfile } from "@/contexts/profile";
import { useProfiles } from "@/hooks/useProfiles";
import { space } from "@/theme";
import { ProfileTag, TAG_HEIGHT } from "./profile-tag";

/** Names the profile above every screen, which keeps clear of it as it does of the status bar. */
export function ProfileFrame({ children }: { children: ReactNode }): ReactElement {
	const { id } = useProfile();
	const insets = useSafeAreaInsets();
	const top = insets.top + space.xs;
	const hasTag = useProfiles().length > 1;
	return (
		<SafeAreaInsetsContext value={hasTag ? { ...insets, top: top + TAG_HEIGHT } : insets}>
			<ProfileTag profileId={id} style={{ position: "absolute", top, zIndex: 1 }} />
			{children}
		</SafeAreaInsetsContext>
	);
}

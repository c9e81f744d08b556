import type { ProfileSettings } from "@/src/shell/records";
import { useTheme } from "@/theme";
import { profileTints } from "@/theme/profile-tints";

export function useTints(): Record<ProfileSettings["color"], string> {
	return profileTints[useTheme().scheme];
}

import { createContext, use } from "react";
import type { LocalProfile } from "@/src/shell/profile";

export const ProfileContext = createContext<LocalProfile | null>(null);

/** The profile in front. */
export function useProfile(): LocalProfile {
	const profile = use(ProfileContext);
	if (!profile) throw new Error("useProfile needs a ProfileContext above it");
	return profile;
}

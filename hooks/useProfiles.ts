import { useShell } from "@/contexts/shell";
import type { LocalProfile } from "@/src/shell/profile";
import { frontOf } from "@/src/shell/profile-actions";
import { useObserved } from "./useObserved";

export function useProfiles(): LocalProfile[] {
	return useObserved(useShell().profiles);
}

export function useFrontProfile(): LocalProfile | undefined {
	return frontOf(useProfiles(), useObserved(useShell().preferences));
}

import { liveValue } from "./engine/definitions";

/** Changes to the user's own profile that aren't saved yet. Kept here, they outlast a lock. */
export const profileDraft = liveValue<{ displayName?: string; avatar?: string | null }>(
	"profileDraft",
	{},
);

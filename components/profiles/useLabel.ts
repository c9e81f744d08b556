import { useSyncExternalStore } from "react";
import { type LocalProfile, labelOf } from "@/src/shell/profile";
import { account } from "@/src/stores/account";

/** A profile's label, which follows its display name until it has one of its own. */
export function useLabel(profile: LocalProfile): string {
	return useSyncExternalStore(
		(onChange) => profile.client?.store.watchValue(account, onChange) ?? (() => {}),
		() => labelOf(profile),
	);
}

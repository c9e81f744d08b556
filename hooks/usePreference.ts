import { useShell } from "@/contexts/shell";
import type { Preferences } from "@/src/shell/records";
import { useAction } from "./useAction";
import { useObserved } from "./useObserved";

/** One of the preferences that all profiles share, in the shape of a control's props. */
export function usePreference<Name extends keyof Preferences>(
	name: Name,
): { value: Preferences[Name]; onChange: (value: Preferences[Name]) => void } {
	const { preferences } = useShell();
	const change = useAction((value: Preferences[Name]) => preferences.update({ [name]: value }));
	return { value: useObserved(preferences)[name], onChange: change.run };
}

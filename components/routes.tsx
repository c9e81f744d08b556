import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

// Alone in its file, because Fast Refresh reloads the whole app if a non-component imports a route.
export function Routes(): ReactElement {
	return <ExpoRoot context={require.context("../app")} />;
}

import { type ErrorBoundaryProps, useNavigationContainerRef } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useShell } from "@/contexts/shell";
import { useObserved } from "@/hooks/useObserved";
import { scopedLogger } from "@/src/logger";
import { ThemeProvider } from "@/theme";

/** Takes the place of the whole tree when drawing it throws. The clients carry on meanwhile. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
	const { device, preferences } = useShell();
	const { appearance } = useObserved(preferences);
	const navigation = useNavigationContainerRef();
	useEffect(() => {
		scopedLogger(device.log, "screens").error("drawing failed", error);
	}, [device, error]);

	// A link stays in the root route until it has been drawn, and would crash the same way again.
	function startOver(): void {
		const root = navigation.getRootState();
		navigation.resetRoot({ ...root, routes: root.routes.map(({ key, name }) => ({ key, name })) });
		void retry();
	}

	return (
		<ThemeProvider appearance={appearance}>
			<Screen footer={<Button label="Retry" onPress={startOver} />}>
				<EmptyState
					icon="alert-circle"
					title="Something went wrong"
					message="Alcove couldn’t show this screen. Your chats are safe."
				/>
			</Screen>
		</ThemeProvider>
	);
}

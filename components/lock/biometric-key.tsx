import { type ReactElement, useEffect, useRef } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { useShell } from "@/contexts/shell";
import { useAction } from "@/hooks/useAction";
import { useAppPhase } from "@/hooks/useAppPhase";
import { useIsCallOnScreen } from "@/hooks/useIsCallOnScreen";
import { useBiometrics } from "./useBiometrics";

/** Prompts by itself once each time the app comes to the front, and again when pressed. */
export function BiometricKey({ disabled }: { disabled: boolean }): ReactElement | null {
	const { isEnrolled, icon } = useBiometrics();
	const { run } = useAction(useShell().lock.unlockWithBiometrics);
	const phase = useAppPhase();
	const isBehindCall = useIsCallOnScreen();
	const hasPrompted = useRef(false);

	useEffect(() => {
		// The prompt itself makes the app inactive, so only the background counts as having left.
		if (phase === "background") hasPrompted.current = false;
		if (phase !== "active" || isBehindCall || !isEnrolled || hasPrompted.current) return;
		hasPrompted.current = true;
		run();
	}, [phase, isBehindCall, isEnrolled, run]);

	if (!isEnrolled) return null;
	return (
		<IconButton
			label="Unlock with biometrics"
			icon={icon}
			variant="plain"
			size="md"
			disabled={disabled}
			onPress={run}
		/>
	);
}

import { useEffect, useState } from "react";
import type { IconName } from "@/components/ui/icon";
import { useShell } from "@/contexts/shell";
import { useAppPhase } from "@/hooks/useAppPhase";
import type { BiometricKind } from "@/src/ports/protection";

const ICONS = { face: "scan", fingerprint: "finger-print" } as const;

/** Looks again whenever the app comes back, as it may from the phone's settings. */
export function useBiometrics(): { isEnrolled: boolean; icon: IconName } {
	const { device, tasks } = useShell();
	const isActive = useAppPhase() === "active";
	const [kind, setKind] = useState<BiometricKind | null>(null);
	useEffect(() => {
		if (isActive) tasks.detach("finding a sensor", device.biometrics.available().then(setKind));
	}, [device, tasks, isActive]);
	return { isEnrolled: kind !== null, icon: ICONS[kind ?? "fingerprint"] };
}

import type { ReactElement } from "react";
import { useBiometrics } from "@/components/lock/useBiometrics";
import { SwitchRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useShell } from "@/contexts/shell";
import { useAction } from "@/hooks/useAction";
import { useObserved } from "@/hooks/useObserved";
import { usePreference } from "@/hooks/usePreference";
import { RouteRow } from "./route-row";

export function LockGroup(): ReactElement {
	const { lock } = useShell();
	const { biometricsEnabled } = useObserved(lock.settings);
	const { isEnrolled, icon } = useBiometrics();
	const setBiometrics = useAction(lock.setBiometrics);
	return (
		<RowGroup label="Lock">
			<RouteRow icon="keypad" label="Change PIN" href="/settings/pin" />
			<SwitchRow
				icon={icon}
				label="Unlock with biometrics"
				detail={
					isEnrolled ? undefined : "Set up a fingerprint or face in the phone’s settings first."
				}
				disabled={!isEnrolled}
				value={isEnrolled && biometricsEnabled}
				onChange={setBiometrics.run}
			/>
			<SwitchRow icon="eye-off" label="Block screen capture" {...usePreference("blocksCapture")} />
		</RowGroup>
	);
}

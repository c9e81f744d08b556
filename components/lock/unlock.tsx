import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useShell } from "@/contexts/shell";
import { useObserved } from "@/hooks/useObserved";
import { useProfiles } from "@/hooks/useProfiles";
import { isReinstall } from "@/src/shell/forgotten-pin";
import { BiometricKey } from "./biometric-key";
import { ForgotPinDialog } from "./forgot-pin-dialog";
import { PinEntry } from "./pin-entry";

export function Unlock(): ReactElement {
	const { lock } = useShell();
	const { biometricsEnabled, lockedFor, eraseAt } = useObserved(lock.settings);
	const profiles = useProfiles();
	const [hasForgotten, setForgotten] = useState(false);

	let hint = "Enter your PIN.";
	if (isReinstall(profiles)) hint = "Alcove was on this phone before. Enter the PIN you used then.";
	else if (eraseAt)
		hint = "Someone asked to delete everything here. Entering your PIN cancels that.";

	return (
		<Screen glow="full">
			<PinEntry
				title="Unlock"
				hint={hint}
				onEntered={lock.unlock}
				corner={biometricsEnabled && <BiometricKey disabled={lockedFor > 0} />}
			>
				<Button label="Forgot PIN?" variant="plain" size="sm" onPress={() => setForgotten(true)} />
			</PinEntry>
			{hasForgotten && <ForgotPinDialog onClose={() => setForgotten(false)} />}
		</Screen>
	);
}

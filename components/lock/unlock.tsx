import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";
import { useShell } from "@/contexts/shell";
import { PinEntry } from "./pin-entry";

export function Unlock(): ReactElement {
	const { lock } = useShell();
	return (
		<Screen glow="full">
			<PinEntry title="Unlock" hint="Enter your PIN." onEntered={lock.unlock} />
		</Screen>
	);
}

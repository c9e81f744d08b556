import type { ReactElement } from "react";
import { SwitchRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { usePreference } from "@/hooks/usePreference";

export function PrivacyRows(): ReactElement {
	return (
		<RowGroup label="Privacy">
			<SwitchRow icon="eye-off" label="Block screen capture" {...usePreference("blocksCapture")} />
		</RowGroup>
	);
}

import type { ReactElement } from "react";
import { SwitchRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useValue } from "@/hooks/useValue";
import { setAlwaysRelay } from "@/src/actions/calls";
import { alwaysRelay, serverHasRelay } from "@/src/stores/calls";

export function RelayRow(): ReactElement {
	const client = useClient();
	const change = useAction((isOn: boolean) => setAlwaysRelay(client, isOn));
	const note = useValue(serverHasRelay)
		? "Hides your IP address from contacts too, at some cost in quality. Calls with anyone else are always relayed."
		: "This server has no relay, so calls show others your IP address. With this on, you can’t make or answer any.";
	return (
		<RowGroup label="Calls" note={note}>
			<SwitchRow
				icon="git-network"
				label="Always relay calls"
				value={useValue(alwaysRelay)}
				onChange={change.run}
			/>
		</RowGroup>
	);
}

import type { ComponentProps, ReactElement } from "react";
import { Text } from "@/components/ui/text";
import { useValue } from "@/hooks/useValue";
import { serverHasRelay } from "@/src/stores/calls";

/** Shown before a call connects, on a server that runs without TURN. */
export function RelayNote(props: ComponentProps<typeof Text>): ReactElement | null {
	if (useValue(serverHasRelay)) return null;
	return (
		<Text variant="note" {...props}>
			This server has no relay, so others in the call can see your IP address.
		</Text>
	);
}

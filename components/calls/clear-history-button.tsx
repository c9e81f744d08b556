import { type ReactElement, useState } from "react";
import { Dialog } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { useClient } from "@/contexts/client";
import { useValue } from "@/hooks/useValue";
import { clearCallHistory } from "@/src/actions/calls";
import { loggedCallCount } from "@/src/stores/call-log";

export function ClearHistoryButton(): ReactElement {
	const client = useClient();
	const [isAsking, setAsking] = useState(false);
	return (
		<>
			{useValue(loggedCallCount) > 0 && (
				<IconButton label="Clear history" icon="trash" onPress={() => setAsking(true)} />
			)}
			{isAsking && (
				<Dialog
					title="Clear call history?"
					message="It is kept only on this phone, so it can’t be brought back."
					confirm={{ label: "Clear", danger: true, run: () => clearCallHistory(client) }}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}

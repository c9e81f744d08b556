import { isGroupId } from "@alcove/protocol/groups";
import { millisecondsInHour, millisecondsInWeek } from "date-fns/constants";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { muteFor } from "@/src/actions/chat-list";
import { FOREVER } from "@/src/stores/chat-marks";

const DURATIONS = {
	"For 1 hour": millisecondsInHour,
	"For 8 hours": 8 * millisecondsInHour,
	"For 1 week": millisecondsInWeek,
	Always: FOREVER,
};

interface MuteSheetProps {
	conversationId: string;
	onClose: () => void;
}

export function MuteSheet({ conversationId, onClose }: MuteSheetProps): ReactElement {
	const client = useClient();
	const mute = useAction((duration: number) => {
		onClose();
		return muteFor(client, conversationId, duration);
	});
	const calls = isGroupId(conversationId) ? "Calls don’t ring." : "Calls still ring.";
	return (
		<Sheet title="Mute" subtitle={`No notifications. ${calls}`} onClose={onClose}>
			<RowGroup>
				{Object.entries(DURATIONS).map(([label, duration]) => (
					<Row key={label} label={label} onPress={() => mute.run(duration)} />
				))}
			</RowGroup>
		</Sheet>
	);
}

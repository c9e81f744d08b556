import { secondsInDay, secondsInHour, secondsInMinute, secondsInWeek } from "date-fns/constants";
import { type ReactElement, useState } from "react";
import { RadioRow } from "@/components/ui/choice-rows";
import { LinkRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useIsWritable } from "@/hooks/useIsWritable";
import { setTimer } from "@/src/actions/disappearing";
import type { Timer } from "@/src/stores/timers";
import { timerName } from "@/src/text/timers";
import { useTimer } from "./useTimer";

const TITLE = "Disappearing messages";
const CHOICES = [
	null,
	4 * secondsInWeek,
	secondsInWeek,
	secondsInDay,
	secondsInHour,
	5 * secondsInMinute,
	30,
];

const labelOf = (timer: Timer): string => (timer ? timerName(timer) : "Off");

/** A row for a `RowGroup` in Contact info or Group info. */
export function TimerRow({ conversationId }: { conversationId: string }): ReactElement | null {
	const client = useClient();
	const timer = useTimer(conversationId);
	const isWritable = useIsWritable(conversationId);
	const [isChoosing, setChoosing] = useState(false);
	const choose = useAction(async (choice: Timer) => {
		setChoosing(false);
		if (choice !== timer) await setTimer(client, conversationId, choice);
	});
	if (!isWritable) return null;

	return (
		<>
			<LinkRow
				label={TITLE}
				icon="timer"
				value={labelOf(timer)}
				onPress={() => setChoosing(true)}
			/>
			{isChoosing && (
				<Sheet title={TITLE} onClose={() => setChoosing(false)}>
					<RowGroup note="New messages are erased for everyone this long after they are sent, read or not, so someone who is away for longer never sees them. Anyone in the chat can change this, or copy a message first.">
						{CHOICES.map((choice) => (
							<RadioRow
								key={choice}
								label={labelOf(choice)}
								isChecked={choice === timer}
								onPress={() => choose.run(choice)}
							/>
						))}
					</RowGroup>
				</Sheet>
			)}
		</>
	);
}

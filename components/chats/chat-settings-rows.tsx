import { isSameDay } from "date-fns/isSameDay";
import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { TimerRow } from "@/components/disappearing/timer-row";
import { LinkRow, Row } from "@/components/ui/row";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useMutedUntil } from "@/hooks/useMutedUntil";
import { useToday } from "@/hooks/useToday";
import { muteFor } from "@/src/actions/chat-list";
import { FOREVER } from "@/src/stores/chat-marks";
import { clockTime, dateAndTime } from "@/src/text/times";
import { MuteSheet } from "./mute-sheet";

function muteWording(until: number, today: number): string {
	if (until === FOREVER) return "Muted";
	return `Muted until ${isSameDay(until, today) ? clockTime(until) : dateAndTime(until)}`;
}

/** What Contact info and Group info both offer for their chat, for a `RowGroup`. */
export function ChatSettingsRows({ conversationId }: { conversationId: string }): ReactElement {
	const client = useClient();
	const router = useRouter();
	const today = useToday();
	const mutedUntil = useMutedUntil(conversationId);
	const [isChoosing, setChoosing] = useState(false);
	const unmute = useAction(() => muteFor(client, conversationId, null));
	return (
		<>
			<LinkRow
				label="Search"
				icon="search"
				onPress={() => router.dismissTo(`/chat/${conversationId}?search=1`)}
			/>
			{mutedUntil ? (
				<Row
					label="Unmute"
					detail={muteWording(mutedUntil, today)}
					icon="notifications"
					onPress={unmute.run}
				/>
			) : (
				<LinkRow label="Mute" icon="notifications-off" onPress={() => setChoosing(true)} />
			)}
			<TimerRow conversationId={conversationId} />
			{isChoosing && (
				<MuteSheet conversationId={conversationId} onClose={() => setChoosing(false)} />
			)}
		</>
	);
}

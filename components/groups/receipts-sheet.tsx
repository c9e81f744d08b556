import { isGroupId } from "@alcove/protocol/groups";
import type { ReactElement } from "react";
import { LinkRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useRow } from "@/hooks/useRow";
import { useTick } from "@/hooks/useTick";
import { wordingOf } from "@/src/content/wording";
import { memberTicks, recipientsAt } from "@/src/stores/member-ticks";
import type { Message } from "@/src/stores/messages";
import { MemberRow } from "./member-row";

const SECTIONS = [
	{ status: "read", label: "Read by" },
	{ status: "delivered", label: "Delivered to" },
	{ status: "sent", label: "Waiting for" },
] as const;

interface ReceiptsSheetProps {
	/** One of the user's own, which the server has. */
	message: Message;
	onClose: () => void;
}

export function ReceiptsSheet({ message, onClose }: ReceiptsSheetProps): ReactElement {
	const { store } = useClient();
	const byMember = useRow(memberTicks, message.conversationId) ?? {};
	const sections = SECTIONS.map(({ status, label }) => ({
		label,
		userIds: recipientsAt(byMember, message, status),
	})).filter(({ userIds }) => userIds.length > 0);

	return (
		<Sheet title="Message info" subtitle={wordingOf(message, store)} onClose={onClose}>
			{sections.map(({ label, userIds }) => (
				<RowGroup key={label} label={label}>
					{userIds.map((userId) => (
						<MemberRow key={userId} userId={userId} />
					))}
				</RowGroup>
			))}
			{sections.length === 0 && (
				<Text variant="detail" color="muted" centered>
					Nobody it was sent to is still in this group with you.
				</Text>
			)}
		</Sheet>
	);
}

interface ReceiptsRowProps {
	message: Message;
	onPress: () => void;
}

/** The way to the sheet from a message's menu, for the messages that have one. */
export function ReceiptsRow({ message, onPress }: ReceiptsRowProps): ReactElement | null {
	const hasTick = useTick(message) !== null;
	if (!hasTick || message.unsent || !isGroupId(message.conversationId)) return null;
	return (
		<RowGroup>
			<LinkRow label="Message info" icon="checkmark-done" onPress={onPress} />
		</RowGroup>
	);
}

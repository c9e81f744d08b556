import { formatSecureId } from "@alcove/protocol/secure-id";
import type { ReactElement } from "react";
import { ChatAvatar } from "@/components/groups/chat-avatar";
import { CheckRow } from "@/components/ui/choice-rows";
import { useRow } from "@/hooks/useRow";
import { chats } from "@/src/stores/chats";
import { people } from "@/src/stores/people";

interface DestinationRowProps {
	id: string;
	title: string;
	isPicked: boolean;
	onPress: () => void;
}

export function DestinationRow({
	id,
	title,
	isPicked,
	onPress,
}: DestinationRowProps): ReactElement {
	const profile = useRow(people, useRow(chats, id)?.peerId)?.profile;
	return (
		<CheckRow
			label={title}
			detail={profile ? formatSecureId(profile.secureId) : "Group"}
			leading={<ChatAvatar conversationId={id} size="md" />}
			isChecked={isPicked}
			onPress={onPress}
		/>
	);
}

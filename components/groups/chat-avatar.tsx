import type { ReactElement } from "react";
import { PersonAvatar } from "@/components/people/person-avatar";
import type { AvatarProps } from "@/components/ui/avatar";
import { useRow } from "@/hooks/useRow";
import { chats } from "@/src/stores/chats";
import { groups } from "@/src/stores/groups";
import { people } from "@/src/stores/people";
import { GroupAvatar } from "./group-avatar";

interface ChatAvatarProps extends Pick<AvatarProps, "size"> {
	conversationId: string;
}

/** A group's picture, or that of the other person in a direct chat. */
export function ChatAvatar({ conversationId, size }: ChatAvatarProps): ReactElement {
	const group = useRow(groups, conversationId);
	const peer = useRow(people, useRow(chats, conversationId)?.peerId);
	if (group) return <GroupAvatar group={group} size={size} />;
	return <PersonAvatar profile={peer?.profile} size={size} />;
}

import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { ChatCard } from "@/components/chats/chat-card";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useChatTitle } from "@/hooks/useChatTitle";
import { useNamingText } from "@/hooks/useNamingText";
import { useRow } from "@/hooks/useRow";
import { searchedTextOf } from "@/src/actions/search";
import { groups } from "@/src/stores/groups";
import type { Message } from "@/src/stores/messages";
import { distinctNameOf } from "@/src/stores/namesakes";
import { excerptOf, type Query } from "@/src/text/query";
import { timeOrDay } from "@/src/text/times";

interface FoundMessageProps {
	message: Message;
	query: Query;
	today: number;
}

export function FoundMessage({ message, query, today }: FoundMessageProps): ReactElement {
	const { id, conversationId, authorId, time } = message;
	const router = useRouter();
	const title = useChatTitle(conversationId);
	const isGroup = useRow(groups, conversationId) !== undefined;
	const isOwn = authorId === useClient().identity.id;
	const author = useNamingText((reader) => (isOwn ? "You" : distinctNameOf(reader, authorId)));
	return (
		<ChatCard
			conversationId={conversationId}
			title={title}
			time={timeOrDay(time, today)}
			onPress={() => router.navigate(`/chat/${conversationId}?message=${id}`)}
		>
			<Text variant="detail" color="muted" numberOfLines={2}>
				{(isOwn || isGroup) && `${author}: `}
				{excerptOf(query, searchedTextOf(message)).map(({ start, text, isMatch }) =>
					isMatch ? (
						<Text key={start} variant="detailStrong">
							{text}
						</Text>
					) : (
						text
					),
				)}
			</Text>
		</ChatCard>
	);
}

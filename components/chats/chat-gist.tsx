import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Tick } from "@/components/conversation/tick";
import { Text } from "@/components/ui/text";
import { useNamingText } from "@/hooks/useNamingText";
import { useRow } from "@/hooks/useRow";
import { useTick } from "@/hooks/useTick";
import { wordingOf } from "@/src/content/wording";
import { type Chat, typists } from "@/src/stores/chats";
import { drafts } from "@/src/stores/drafts";
import { isStandingPost } from "@/src/stores/messages";
import { distinctNameOf } from "@/src/stores/namesakes";
import { nameOf, people } from "@/src/stores/people";
import { type ColorName, space } from "@/theme";

export function ChatGist({ chat }: { chat: Chat }): ReactElement {
	const status = useTick(chat.last);
	const typist = useRow(people, useRow(typists, chat.id)?.[0]);
	const draft = useRow(drafts, chat.id);
	const { last, unread } = chat;
	const isGroup = chat.peerId === null;
	const words = useNamingText((reader) => {
		if (!last) return "No messages yet";
		const wording = wordingOf(last, reader);
		// The user's own has a tick in place of a name.
		const needsName = isGroup && isStandingPost(last) && !status;
		return needsName ? `${distinctNameOf(reader, last.authorId)}: ${wording}` : wording;
	});

	if (typist) {
		return <Line text={isGroup ? `${nameOf(typist)} is typing…` : "typing…"} color="accent" />;
	}
	if (draft && unread === 0)
		return <Line text={draft} lead={<Text variant="detailStrong">Draft:</Text>} />;
	return (
		<Line
			text={words}
			color={unread > 0 ? "text" : "muted"}
			lead={status && <Tick status={status} surface="card" />}
		/>
	);
}

interface LineProps {
	text: string;
	color?: ColorName;
	lead?: ReactNode;
}

function Line({ text, color = "muted", lead }: LineProps): ReactElement {
	return (
		<View style={styles.line}>
			{lead}
			<Text variant="detail" color={color} numberOfLines={1} style={styles.text}>
				{text.replace(/\s+/g, " ")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.xs },
	text: { flexShrink: 1 },
});

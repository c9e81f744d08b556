import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ReceiptsRow } from "@/components/groups/receipts-sheet";
import { QuickReactions } from "@/components/reactions/quick-reactions";
import { Icon, type IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useClient } from "@/contexts/client";
import { useCopy } from "@/hooks/useCopy";
import { canForward } from "@/src/actions/forward";
import { canAnswer, canDeleteForEveryone, canEdit } from "@/src/actions/messages";
import { wordingOf } from "@/src/content/wording";
import type { Message } from "@/src/stores/messages";
import { radius, space, themedStyles } from "@/theme";
import { useMessageControls } from "./message-controls";
import { useAuthorName } from "./useAuthorName";

interface MessageMenuProps {
	message: Message;
	onReact: (emoji: string | null) => void;
	onClose: () => void;
}

export function MessageMenu({ message, onReact, onClose }: MessageMenuProps): ReactElement {
	const styles = useStyles();
	const client = useClient();
	const router = useRouter();
	const copy = useCopy();
	const author = useAuthorName(message.authorId);
	const { isWritable, open, reply, edit } = useMessageControls();
	const { conversationId, id, body } = message;
	const isAnswerable = isWritable && canAnswer(message);
	const text = "text" in body ? body.text : "";

	function tile(label: string, icon: IconName, run: () => void): ReactElement {
		const onPress = (): void => {
			onClose();
			run();
		};
		return (
			<Touchable key={label} onPress={onPress} pressedScale={0.95} style={styles.tile}>
				<Icon name={icon} />
				<Text variant="note" numberOfLines={1} adjustsFontSizeToFit>
					{label}
				</Text>
			</Touchable>
		);
	}

	const tiles = [
		isAnswerable && tile("Reply", "arrow-undo", () => reply(message)),
		text && tile("Copy", "copy", () => copy(text)),
		isWritable && canEdit(client, message) && tile("Edit", "create", () => edit(message)),
		canForward(message) &&
			tile("Forward", "arrow-redo", () =>
				router.navigate(`/forward?chat=${conversationId}&message=${id}`),
			),
	].filter(Boolean);

	return (
		<Sheet title={author} subtitle={wordingOf(message, client.store)} onClose={onClose}>
			{isAnswerable && (
				<QuickReactions
					chosen={message.reactions?.[client.identity.id]?.emoji}
					onReact={onReact}
					onMore={() => open("emoji", message)}
				/>
			)}
			{tiles.length > 0 && <View style={styles.tiles}>{tiles}</View>}
			<ReceiptsRow message={message} onPress={() => open("receipts", message)} />
			<RowGroup>
				<Row
					label="Delete for me"
					icon="trash"
					danger
					onPress={() => open("deleteForMe", message)}
				/>
				{isWritable && canDeleteForEveryone(client, message) && (
					<Row
						label="Delete for everyone"
						icon="people"
						danger
						onPress={() => open("deleteForEveryone", message)}
					/>
				)}
			</RowGroup>
		</Sheet>
	);
}

const useStyles = themedStyles((colors) => ({
	tiles: {
		flexDirection: "row",
		gap: space.xxs,
		overflow: "hidden",
		borderRadius: radius.card,
	},
	tile: {
		flex: 1,
		alignItems: "center",
		gap: space.xs,
		paddingHorizontal: space.xs,
		paddingVertical: space.md,
		borderRadius: radius.sm,
		backgroundColor: colors.card,
	},
}));

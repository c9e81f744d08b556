import { useRouter } from "expo-router";
import {
	type Dispatch,
	memo,
	type ReactElement,
	type SetStateAction,
	useEffect,
	useRef,
} from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ChatListing } from "@/hooks/useChatList";
import { size, space } from "@/theme";
import { ChatRow } from "./chat-row";
import { type ChatActionsProps, useChatActions } from "./useChatActions";

const TRAY_WIDTH = 240;

interface SwipeableChatRowProps extends ChatListing, Pick<ChatActionsProps, "onPrompt"> {
	today: number;
	/** At most one row is, so that opening another closes this one. */
	isSwiped: boolean;
	setSwipedId: Dispatch<SetStateAction<string | undefined>>;
}

// The list calls its render function for every row whenever any chat changes.
export const SwipeableChatRow = memo(function SwipeableChatRow({
	isSwiped,
	setSwipedId,
	onPrompt,
	...row
}: SwipeableChatRowProps): ReactElement {
	const router = useRouter();
	const swipeable = useRef<SwipeableMethods>(null);
	const { id } = row.chat;
	const release = (): void => setSwipedId((swiped) => (swiped === id ? undefined : swiped));
	useEffect(() => (isSwiped ? () => swipeable.current?.close() : undefined), [isSwiped]);

	return (
		<Swipeable
			ref={swipeable}
			overshootRight={false}
			rightThreshold={size.target}
			onSwipeableOpenStartDrag={() => setSwipedId(id)}
			onSwipeableClose={release}
			containerStyle={styles.slot}
			childrenContainerStyle={styles.card}
			renderRightActions={() => (
				<View style={styles.tray}>
					{/* Only while they can be seen, or a screen reader would meet them at every row. */}
					{isSwiped && <Actions conversationId={id} onPrompt={onPrompt} onDone={release} />}
				</View>
			)}
		>
			<ChatRow
				{...row}
				onPress={() => !isSwiped && router.navigate(`/chat/${id}`)}
				onLongPress={() => !isSwiped && onPrompt({ kind: "menu", id })}
			/>
		</Swipeable>
	);
});

function Actions({ onDone, ...props }: ChatActionsProps & { onDone: () => void }): ReactElement[] {
	return useChatActions(props).map(({ label, icon, danger, run }) => (
		<Touchable
			key={label}
			pressedScale={0.9}
			onPress={() => {
				onDone();
				run();
			}}
			style={styles.action}
		>
			<Icon name={icon} color={danger ? "danger" : "text"} />
			<Text variant="caption" color={danger ? "danger" : "text"} maxFontSizeMultiplier={1.15}>
				{label}
			</Text>
		</Touchable>
	));
}

const styles = StyleSheet.create({
	slot: { marginBottom: space.sm },
	card: { marginHorizontal: space.lg },
	tray: { flexDirection: "row", width: TRAY_WIDTH, paddingEnd: space.sm },
	action: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: space.xs,
		minWidth: size.target,
	},
});

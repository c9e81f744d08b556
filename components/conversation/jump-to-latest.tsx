import type { ReactElement } from "react";
import { View } from "react-native";
import { CountBadge } from "@/components/ui/count-badge";
import { IconButton } from "@/components/ui/icon-button";
import { useRow } from "@/hooks/useRow";
import { chats } from "@/src/stores/chats";
import { space, themedStyles } from "@/theme";

interface JumpToLatestProps {
	conversationId: string;
	onPress: () => void;
}

/** Counts what has arrived since the reader left the end. */
export function JumpToLatest({ conversationId, onPress }: JumpToLatestProps): ReactElement {
	const styles = useStyles();
	const unread = useRow(chats, conversationId)?.unread ?? 0;
	return (
		<View style={styles.corner}>
			<IconButton
				label="Jump to latest"
				icon="chevron-down"
				onPress={onPress}
				style={styles.button}
			/>
			<CountBadge count={unread} label="new" style={styles.badge} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	corner: {
		position: "absolute",
		end: space.md + space.xxs,
		bottom: space.sm,
		alignItems: "center",
	},
	button: {
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.raised,
		boxShadow: "0 2px 8px #00000024",
	},
	badge: {
		position: "absolute",
		top: -space.md,
		borderWidth: 1,
		borderColor: colors.ground,
		pointerEvents: "none",
	},
}));

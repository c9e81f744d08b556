import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { TrayItem } from "@/src/stores/tray";
import { typeAndSize } from "@/src/text/files";
import { radius, size, space, themedStyles } from "@/theme";
import { Picture } from "../picture";

const SIDE = 96;

interface TrayTileProps {
	item: TrayItem;
	onRemove: () => void;
}

export function TrayTile({ item, onRemove }: TrayTileProps): ReactElement {
	const styles = useStyles();
	const { details } = item;
	return (
		<View style={styles.tile}>
			{details.type === "image" ? (
				<Picture source={item.uri} accessibilityLabel="Photo to send" />
			) : (
				<View style={styles.document}>
					<Icon name="document-text" />
					<View>
						<Text variant="detailStrong" numberOfLines={1} ellipsizeMode="middle">
							{details.name}
						</Text>
						<Text variant="note" color="muted">
							{typeAndSize(details.name, item.size)}
						</Text>
					</View>
				</View>
			)}
			<Touchable
				aria-label={`Remove ${details.type === "image" ? "photo" : details.name}`}
				onPress={onRemove}
				style={styles.remove}
			>
				<View style={styles.cross}>
					<Icon name="close" size="xs" color="onInk" />
				</View>
			</Touchable>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	tile: {
		minWidth: SIDE,
		minHeight: SIDE,
		overflow: "hidden",
		borderRadius: radius.md,
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	document: { flexGrow: 1, width: 2 * SIDE, justifyContent: "space-between", padding: space.md },
	remove: {
		position: "absolute",
		top: 0,
		end: 0,
		width: size.target,
		height: size.target,
		alignItems: "flex-end",
		padding: space.xs,
	},
	cross: {
		width: space.xl,
		height: space.xl,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.pill,
		borderWidth: 1.5,
		borderColor: colors.onInk,
		backgroundColor: colors.ink,
	},
}));

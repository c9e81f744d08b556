import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/contexts/device";
import { typeAndSize } from "@/src/text/files";
import { size, space } from "@/theme";
import { useHandOver } from "../useHandOver";
import { BubblePart, type FileBodyProps } from "./bubble-part";
import { type Control, RoundControl } from "./round-control";

interface DocumentCardProps extends FileBodyProps {
	name: string;
	transfer: Control | undefined;
}

export function DocumentCard({ name, transfer, ...bubble }: DocumentCardProps): ReactElement {
	const { otherApps } = useDevice();
	const handOver = useHandOver(bubble.message);
	const color = bubble.isOwn ? "onInk" : "text";
	const words = (
		<View style={styles.words}>
			<Text variant="detailStrong" color={color} numberOfLines={2}>
				{name}
			</Text>
			<Text variant="note" color={bubble.isOwn ? "mutedOnInk" : "muted"}>
				{typeAndSize(name, bubble.message.body.file.size)}
				{transfer?.percent ? ` · ${transfer.percent}%` : ""}
			</Text>
		</View>
	);

	if (transfer) {
		return (
			<View style={[styles.card, styles.line]}>
				<RoundControl {...bubble} control={transfer} />
				{words}
			</View>
		);
	}
	return (
		<View style={styles.card}>
			<BubblePart
				{...bubble}
				accessibilityHint="Opens the file"
				onPress={() => handOver.run(otherApps.open)}
				style={[styles.line, styles.words]}
			>
				<View style={styles.symbol}>
					{handOver.isBusy ? (
						<Spinner color={color} />
					) : (
						<Icon name="document-text" size="xl" color={color} />
					)}
				</View>
				{words}
			</BubblePart>
			<BubblePart
				{...bubble}
				aria-label="Share"
				pressedScale={0.9}
				onPress={() => handOver.run(otherApps.share)}
				style={[styles.symbol, styles.share]}
			>
				<Icon name="share" color={color} />
			</BubblePart>
		</View>
	);
}

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		alignItems: "center",
		paddingTop: space.xs,
		marginStart: -space.xs,
	},
	line: { flexDirection: "row", alignItems: "center", gap: space.sm },
	words: { flex: 1, minWidth: 0 },
	symbol: {
		width: size.target,
		height: size.target,
		alignItems: "center",
		justifyContent: "center",
	},
	share: { marginEnd: -space.md },
});

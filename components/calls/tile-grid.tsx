import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { CallPeer, CurrentCall } from "@/src/stores/calls";
import { space } from "@/theme";
import { OwnTile, PeerTile } from "./tile";

const DENSEST = { columns: 4, avatarSize: "sm" } as const;
const LAYOUTS = [
	{ upTo: 2, columns: 1, avatarSize: "xl" },
	{ upTo: 6, columns: 2, avatarSize: "lg" },
	{ upTo: 8, columns: 2, avatarSize: "sm" },
	{ upTo: 9, columns: 3, avatarSize: "md" },
	{ upTo: 12, columns: 3, avatarSize: "sm" },
] as const;

/** Everyone on screen at once. Of two, the other person fills it and the user's picture is inset. */
export function TileGrid({ call, peers }: { call: CurrentCall; peers: CallPeer[] }): ReactElement {
	const isPair = peers.length === 1;
	const count = isPair ? 1 : peers.length + 1;
	const { columns, avatarSize } = LAYOUTS.find(({ upTo }) => count <= upTo) ?? DENSEST;
	const rows = Math.ceil(count / columns);
	// Left to itself, the whole row would go to the last tile, which is the user's own.
	const hasOddOne = count % columns === 1;
	// Rounded down, or a row's last tile could wrap. The tiles of a row grow to fill it.
	const cell = [
		styles.cell,
		{ width: `${Math.floor(100 / columns)}%`, height: `${100 / rows}%` } as const,
	];
	return (
		<View style={styles.grid}>
			{peers.map((peer, index) => (
				<View key={peer.userId} style={[cell, index === 0 && hasOddOne && styles.wide]}>
					<PeerTile peer={peer} avatarSize={avatarSize} />
				</View>
			))}
			{/* Android fixes a video's layer when it is mounted, so the key changes with its place. */}
			<View key={`${isPair}`} style={isPair ? styles.inset : cell}>
				<OwnTile call={call} avatarSize={isPair ? "md" : avatarSize} isInset={isPair} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flex: 1, flexDirection: "row", flexWrap: "wrap", marginHorizontal: space.sm },
	cell: { flexGrow: 1, padding: space.xxs },
	wide: { width: "100%" },
	inset: { position: "absolute", top: space.md, end: space.md, width: "28%", aspectRatio: 3 / 4 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PersonAvatar } from "@/components/people/person-avatar";
import type { AvatarProps } from "@/components/ui/avatar";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useNativeViews } from "@/contexts/native-views";
import { useRow } from "@/hooks/useRow";
import { useValue } from "@/hooks/useValue";
import { account } from "@/src/stores/account";
import type { CallPeer, CurrentCall } from "@/src/stores/calls";
import { people } from "@/src/stores/people";
import { radius, space, themedStyles } from "@/theme";
import { useNames } from "./useNames";

interface Trouble {
	words: string;
	icon: IconName;
}

const TROUBLES: Record<CallPeer["link"], Trouble | undefined> = {
	connected: undefined,
	connecting: { words: "Connecting…", icon: "ellipsis-horizontal" },
	reconnecting: { words: "Reconnecting…", icon: "sync" },
	failed: { words: "Can’t connect", icon: "cloud-offline" },
	held: { words: "Not verified", icon: "warning" },
};

interface TileLook {
	avatarSize: AvatarProps["size"];
	isInset?: boolean;
}

interface TileProps extends TileLook {
	name: string;
	profile: Parameters<typeof PersonAvatar>[0]["profile"];
	videoId: string | null;
	isMuted: boolean;
	isMirrored?: boolean;
	isSpeaking?: boolean;
	trouble?: Trouble;
}

function Face({
	profile,
	avatarSize,
	trouble,
}: Pick<TileProps, "profile" | "avatarSize" | "trouble">): ReactElement {
	const styles = useStyles();
	// The smallest tiles have no room for words.
	if (trouble && avatarSize === "sm") return <Icon name={trouble.icon} color="muted" />;
	return (
		<>
			<PersonAvatar profile={profile} size={avatarSize} />
			{trouble && (
				<Text variant="caption" color="muted" numberOfLines={1} style={styles.words}>
					{trouble.words}
				</Text>
			)}
		</>
	);
}

function Tile({
	name,
	profile,
	videoId,
	isMuted,
	isMirrored = false,
	isSpeaking,
	trouble,
	avatarSize,
	isInset = false,
}: TileProps): ReactElement {
	const styles = useStyles();
	const { CallVideo } = useNativeViews();
	const { calls } = useClient();
	const stream = videoId ? calls.video(videoId) : undefined;
	const label = [name, trouble?.words, isMuted && "muted"].filter(Boolean).join(", ");
	return (
		<View accessible role="figure" aria-label={label} style={styles.tile}>
			{stream ? (
				<View style={StyleSheet.absoluteFill}>
					<CallVideo stream={stream} isMirrored={isMirrored} isInset={isInset} />
				</View>
			) : (
				<View style={styles.face}>
					<Face profile={profile} avatarSize={avatarSize} trouble={trouble} />
				</View>
			)}
			<View style={styles.tag}>
				{isMuted && <Icon name="mic-off" size="xs" />}
				{isSpeaking && <Icon name="pulse" size="xs" color="accent" />}
				<Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.words}>
					{name}
				</Text>
			</View>
			<View style={[StyleSheet.absoluteFill, styles.rim, isSpeaking && styles.speaking]} />
		</View>
	);
}

export function PeerTile({ peer, ...look }: TileLook & { peer: CallPeer }): ReactElement {
	const isConnected = peer.link === "connected";
	return (
		<Tile
			{...look}
			name={useNames([peer.userId])}
			profile={useRow(people, peer.userId)?.profile}
			videoId={isConnected && peer.hasCamera ? peer.videoId : null}
			isMuted={peer.isMuted}
			isSpeaking={isConnected && peer.isSpeaking && !peer.isMuted}
			trouble={TROUBLES[peer.link]}
		/>
	);
}

export function OwnTile({ call, ...look }: TileLook & { call: CurrentCall }): ReactElement {
	return (
		<Tile
			{...look}
			name="You"
			profile={useValue(account)}
			videoId={call.videoId}
			isMuted={call.isMuted}
			isMirrored={call.facing === "user"}
		/>
	);
}

const useStyles = themedStyles((colors) => ({
	tile: {
		flex: 1,
		minWidth: 0,
		justifyContent: "flex-end",
		overflow: "hidden",
		padding: space.xs,
		borderRadius: radius.bubble,
		backgroundColor: colors.card,
	},
	face: { flex: 1, alignItems: "center", justifyContent: "center", gap: space.xs },
	tag: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "center",
		gap: space.xxs,
		maxWidth: "100%",
		marginBottom: space.xxs,
		paddingHorizontal: space.sm,
		paddingVertical: space.xxs,
		borderRadius: radius.pill,
		backgroundColor: colors.card,
	},
	words: { flexShrink: 1, maxWidth: "100%" },
	rim: {
		borderRadius: radius.bubble,
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: colors.line,
	},
	speaking: { borderWidth: 3, borderColor: colors.accent },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { MAX_VOICE_MS } from "@/src/content/attachments";
import type { Meter } from "@/src/media/recording";
import type { Take } from "@/src/stores/tray";
import { minutesAndSeconds } from "@/src/text/times";
import { radius, size, space, themedStyles } from "@/theme";
import { SeekBar } from "../seek-bar";
import { usePlayback } from "../usePlayback";
import { Waveform } from "../waveform";

const WARNING_MS = 15_000;

/** Takes the input's place while the microphone is on. */
export function RecordingBar({ meter, isHeld }: { meter: Meter; isHeld: boolean }): ReactElement {
	const styles = useStyles();
	const { elapsedMs, levels } = meter;
	const swell = useReducedMotion() ? 1 : 1 + (levels.at(-1) ?? 0) / 100;
	return (
		<View style={[styles.pill, styles.recording]}>
			<View style={[styles.light, { transform: [{ scale: swell }] }]} />
			<Text
				role="timer"
				color={MAX_VOICE_MS - elapsedMs < WARNING_MS ? "danger" : "text"}
				style={styles.time}
			>
				{minutesAndSeconds(elapsedMs)}
			</Text>
			<View style={styles.rest}>
				{isHeld ? (
					<>
						<Icon name="chevron-back" size="xs" color="muted" />
						<Text variant="detail" color="muted" numberOfLines={1} style={styles.hint}>
							Slide to cancel
						</Text>
					</>
				) : (
					<Waveform levels={levels} played={1} color="text" />
				)}
			</View>
		</View>
	);
}

/** A recording that has stopped, to listen to before sending. */
export function TakeBar({ take: { uri, details } }: { take: Take }): ReactElement {
	const styles = useStyles();
	const { isPlaying, positionMs, start, pause, seek } = usePlayback((play) => play(uri));
	return (
		<View style={styles.pill}>
			<IconButton
				label={isPlaying ? "Pause" : "Play"}
				icon={isPlaying ? "pause" : "play"}
				variant="plain"
				onPress={isPlaying ? pause : start}
			/>
			<SeekBar note={details} positionMs={positionMs} color="text" onSeek={seek} />
			<Text variant="note" color="muted" style={styles.time}>
				{minutesAndSeconds(positionMs || details.durationMs)}
			</Text>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	pill: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		minHeight: size.control,
		paddingStart: space.xxs,
		paddingEnd: space.md,
		borderRadius: radius.pill,
		backgroundColor: colors.card,
		userSelect: "none",
	},
	recording: { gap: space.sm, paddingStart: space.lg + space.xxs },
	light: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.danger },
	time: { marginStart: space.sm, fontVariant: ["tabular-nums"] },
	rest: {
		flex: 1,
		minWidth: 0,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
	},
	hint: { flexShrink: 1 },
}));

import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useDevice } from "@/contexts/device";
import { useValue } from "@/hooks/useValue";
import { changePlaybackRate, plainCopyOf } from "@/src/actions/attachments";
import { playbackRate } from "@/src/media/playback";
import type { VoiceDetails } from "@/src/stores/attachments";
import { minutesAndSeconds } from "@/src/text/times";
import { size, space } from "@/theme";
import { SeekBar } from "../seek-bar";
import { usePlayback } from "../usePlayback";
import { BubblePart, type FileBodyProps } from "./bubble-part";
import { type Control, RoundControl } from "./round-control";

interface VoiceCardProps extends FileBodyProps {
	note: VoiceDetails;
	transfer: Control | undefined;
}

export function VoiceCard({ note, transfer, ...bubble }: VoiceCardProps): ReactElement {
	const { message, isOwn } = bubble;
	const client = useClient();
	const rate = useValue(playbackRate);
	const sound = plainCopyOf(client, useDevice().plainFiles, message);
	const { isPlaying, positionMs, start, pause, seek } = usePlayback(sound);
	const isAwaited = useRef(false);
	const { presence } = message.body;
	const color = isOwn ? "onInk" : "text";

	useEffect(() => {
		if (!isAwaited.current || presence !== "here") return;
		isAwaited.current = false;
		start();
	}, [presence, start]);

	function fetchAndPlay(): void {
		isAwaited.current = true;
		transfer?.onPress();
	}

	function controlOf(): Control {
		if (isPlaying) return { label: "Pause", icon: "pause", onPress: pause };
		if (transfer && presence !== "unfetched") return transfer;
		return { label: "Play", icon: "play", onPress: transfer ? fetchAndPlay : start };
	}

	return (
		<>
			<View style={styles.line}>
				<RoundControl {...bubble} control={controlOf()} />
				<SeekBar note={note} positionMs={positionMs} color={color} onSeek={seek} />
				<BubblePart
					{...bubble}
					aria-label={`Speed ${rate}×`}
					onPress={() => changePlaybackRate(client)}
					style={styles.speed}
				>
					<Text variant="detailStrong" color={color}>
						{rate}×
					</Text>
				</BubblePart>
			</View>
			<Text variant="caption" color={isOwn ? "mutedOnInk" : "muted"} style={styles.time}>
				{minutesAndSeconds(positionMs || note.durationMs)}
			</Text>
		</>
	);
}

const styles = StyleSheet.create({
	line: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		paddingTop: space.xs,
		marginStart: -space.xs,
	},
	speed: {
		minWidth: size.target,
		minHeight: size.target,
		marginHorizontal: -space.sm,
		alignItems: "center",
		justifyContent: "center",
	},
	// On the line of the bubble's own time, under the waveform's start.
	time: {
		position: "absolute",
		top: "100%",
		start: size.control,
		paddingTop: 1,
		fontVariant: ["tabular-nums"],
	},
});

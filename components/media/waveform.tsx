import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { WAVEFORM_BARS } from "@/src/content/attachments";
import { type ColorName, useTheme } from "@/theme";

const PITCH = 4;
const HEIGHT = 28;
const BAR = { strokeWidth: 2.4, strokeLinecap: "round" } as const;

interface WaveformProps {
	/** From 0 to 100. Fewer than a full set stand at the end. */
	levels: number[];
	/** The share that is drawn in full colour. */
	played: number;
	color: ColorName;
}

export function Waveform({ levels, played, color }: WaveformProps): ReactElement {
	const stroke = useTheme().colors[color];
	const bars = levels.map((level, index) => {
		const length = 1 + ((HEIGHT - PITCH) * level) / 100;
		const x = (WAVEFORM_BARS - levels.length + index + 0.5) * PITCH;
		return `M${x} ${(HEIGHT - length) / 2}v${length}`;
	});
	const playedBars = Math.round(played * bars.length);
	return (
		<Svg
			aria-hidden
			width="100%"
			height={HEIGHT}
			viewBox={`0 0 ${WAVEFORM_BARS * PITCH} ${HEIGHT}`}
			preserveAspectRatio="none"
		>
			<Path {...BAR} stroke={stroke} d={bars.slice(0, playedBars).join("")} />
			<Path {...BAR} stroke={stroke} opacity={0.45} d={bars.slice(playedBars).join("")} />
		</Svg>
	);
}

import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import type { DeliveryStatus } from "@/src/stores/chats";
import { useTheme } from "@/theme";

const WIDTH = 22;
const HEIGHT = 14;
const RING = "M5.5 7a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0-11 0";
const UNSENT = { label: "Failed", path: `${RING}M11 4.2v3.2M11 9.7v.1` };

const MARKS: Record<DeliveryStatus, { label: string; path: string }> = {
	sending: { label: "Sending", path: `${RING}M11 4v3.2l2 1.2` },
	sent: { label: "Sent", path: "M6 7.5l3.2 3.2L16 3.3" },
	delivered: { label: "Delivered", path: "M3.5 7.5l3.2 3.2 6.8-7.4M11.2 10.2l.5.5 6.8-7.4" },
	read: { label: "Read", path: "M5 7.3l2.5 2.5 5.2-5.6M11.4 9.4l.4.4L17 4.2" },
	failed: UNSENT,
	refused: UNSENT,
};

const TINTS = {
	card: { usual: "muted", read: "accent", unsent: "danger" },
	ink: { usual: "mutedOnInk", read: "accentOnInk", unsent: "onInk" },
} as const;

interface TickProps {
	status: DeliveryStatus;
	surface: keyof typeof TINTS;
}

/** "Read" is cut out of a filled pill, so it differs from "Delivered" by more than colour. */
export function Tick({ status, surface }: TickProps): ReactElement {
	const { colors } = useTheme();
	const mark = MARKS[status];
	const tints = TINTS[surface];
	const isRead = status === "read";
	const tint = mark === UNSENT ? tints.unsent : tints.usual;
	return (
		<View role="img" aria-label={mark.label}>
			<Svg width={WIDTH} height={HEIGHT}>
				{isRead && <Rect width={WIDTH} height={HEIGHT} rx={HEIGHT / 2} fill={colors[tints.read]} />}
				<Path
					d={mark.path}
					fill="none"
					stroke={colors[isRead ? surface : tint]}
					strokeWidth={1.5}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Svg>
		</View>
	);
}

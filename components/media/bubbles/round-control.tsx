import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Icon, type IconName } from "@/components/ui/icon";
import { size, useTheme } from "@/theme";
import { BubblePart, type FileBodyProps } from "./bubble-part";

const CENTRE = size.target / 2;
const RING_RADIUS = CENTRE - 4;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = { cx: CENTRE, cy: CENTRE, r: RING_RADIUS, fill: "none", strokeWidth: 2.5 };

export interface Control {
	label: string;
	icon: IconName;
	/** Draws a ring of progress. */
	percent?: number;
	onPress(): void;
}

export function RoundControl({
	control: { label, icon, percent, onPress },
	...bubble
}: FileBodyProps & { control: Control }): ReactElement {
	const { colors } = useTheme();
	const [surface, content] = bubble.isOwn
		? (["onInk", "ink"] as const)
		: (["ink", "onInk"] as const);
	return (
		<BubblePart
			{...bubble}
			aria-label={label}
			accessibilityHint={percent === undefined ? undefined : `${percent}% done`}
			pressedScale={0.9}
			onPress={onPress}
			style={[styles.disc, { backgroundColor: colors[surface] }]}
		>
			<Icon name={icon} color={content} />
			{percent !== undefined && (
				<Svg aria-hidden width={size.target} height={size.target} style={styles.ring}>
					<Circle {...RING} stroke={colors[content]} opacity={0.2} />
					<Circle
						{...RING}
						stroke={colors[content]}
						strokeLinecap="round"
						strokeDasharray={[(RING_LENGTH * percent) / 100, RING_LENGTH]}
						transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
					/>
				</Svg>
			)}
		</BubblePart>
	);
}

const styles = StyleSheet.create({
	disc: {
		width: size.target,
		height: size.target,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: CENTRE,
	},
	ring: { position: "absolute" },
});

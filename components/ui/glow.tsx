import { type ReactElement, useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from "react-native-svg";
import { glows, useTheme } from "@/theme";

const STRENGTHS = {
	full: { opacity: 1, height: "72%" },
	faint: { opacity: 0.3, height: "50%" },
} as const;

export type GlowStrength = keyof typeof STRENGTHS;

/** Lamplight in an alcove: a dome of rings, which two straight sides carry down to the floor. */
export function Glow({ strength }: { strength: GlowStrength }): ReactElement {
	const id = useId();
	const { scheme, colors } = useTheme();
	const [{ width, height }, setArea] = useState({ width: 0, height: 0 });
	const { amber, gold, teal, green, haze } = glows[scheme];
	const reach = Math.min(width * 1.05, height);
	const middle = width / 2;
	const stops = [
		<Stop key="amber" offset={0.03} stopColor={amber} />,
		<Stop key="gold" offset={0.24} stopColor={gold} />,
		<Stop key="teal" offset={0.45} stopColor={teal} />,
		<Stop key="green" offset={0.66} stopColor={green} />,
		<Stop key="haze" offset={0.85} stopColor={haze} />,
		<Stop key="ground" offset={1} stopColor={colors.ground} />,
	];
	const side = { gradientUnits: "userSpaceOnUse", x1: middle, y1: 0, y2: 0 } as const;

	return (
		<View
			aria-hidden
			onLayout={(event) => setArea(event.nativeEvent.layout)}
			style={[styles.floor, STRENGTHS[strength]]}
		>
			<Svg width={width} height={height}>
				<Defs>
					<RadialGradient
						id={`${id}dome`}
						gradientUnits="userSpaceOnUse"
						cx={middle}
						cy={reach}
						r={reach}
					>
						{stops}
					</RadialGradient>
					<LinearGradient id={`${id}left`} {...side} x2={middle - reach}>
						{stops}
					</LinearGradient>
					<LinearGradient id={`${id}right`} {...side} x2={middle + reach}>
						{stops}
					</LinearGradient>
				</Defs>
				<Rect width={width} height={height} fill={`url(#${id}left)`} />
				<Rect x={middle} width={middle} height={height} fill={`url(#${id}right)`} />
				<Rect y={-1} width={width} height={reach + 1} fill={`url(#${id}dome)`} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	floor: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		overflow: "hidden",
		pointerEvents: "none",
	},
});

import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/theme";

// The same two shapes as assets/mark.svg.
const ARCH = "M16 86V47a34 34 0 0 1 68 0v39";
const BUBBLE = "M32 56a18 18 0 1 1 18 18H35a3 3 0 0 1-3-3Z";
const LAMPLIGHT = "#F5A93B";

export function Logo({ size = 72 }: { size?: number }): ReactElement {
	const { colors } = useTheme();
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
			<Path d={ARCH} fill="none" stroke={colors.text} strokeWidth={11} strokeLinecap="round" />
			<Path d={BUBBLE} fill={LAMPLIGHT} />
		</Svg>
	);
}

import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/theme";

// The same two shapes as assets/mark.svg.
const ARCH = "M20 86V44a30 30 0 0 1 60 0v42";
const DOORWAY = "M37 88V46a13 13 0 0 1 26 0v42a4 4 0 0 1-4 4H41a4 4 0 0 1-4-4Z";
const LAMPLIGHT = "#F5A93B";

export function Logo({ size = 72 }: { size?: number }): ReactElement {
	const { colors } = useTheme();
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
			<Path d={ARCH} fill="none" stroke={colors.text} strokeWidth={12} strokeLinecap="round" />
			<Path d={DOORWAY} fill={LAMPLIGHT} />
		</Svg>
	);
}

import type { ReactElement, Ref } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { toQR } from "toqr";
import { palettes } from "@/theme/colors";

const SIDE = 240;
const MARGIN_CELLS = 4;
const MEDIUM_CORRECTION = 0;

/** Dark on light in both schemes, since not every scanner reads the inverse. */
export function QrCode({ text, ref }: { text: string; ref: Ref<Svg> }): ReactElement {
	const cells = toQR(text, MEDIUM_CORRECTION);
	const perRow = Math.sqrt(cells.length);
	const extent = perRow + 2 * MARGIN_CELLS;
	const squares = Array.from(cells, (isDark, index) => {
		const [x, y] = [index % perRow, Math.floor(index / perRow)];
		return isDark ? `M${x + MARGIN_CELLS} ${y + MARGIN_CELLS}h1v1h-1z` : "";
	});
	return (
		<Svg ref={ref} width={SIDE} height={SIDE} viewBox={`0 0 ${extent} ${extent}`}>
			<Rect width={extent} height={extent} fill={palettes.light.ground} />
			<Path d={squares.join("")} fill={palettes.light.ink} />
		</Svg>
	);
}

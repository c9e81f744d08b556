import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { radius } from "@/theme";
import { palettes } from "@/theme/colors";

const CORNERS =
	"M14 28v-8a6 6 0 0 1 6-6h8M72 14h8a6 6 0 0 1 6 6v8M86 72v8a6 6 0 0 1-6 6h-8M28 86h-8a6 6 0 0 1-6-6v-8";

/** A dark square for the camera's picture, with corners to aim by. */
export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
	return (
		<View style={styles.square}>
			{children}
			<View aria-hidden style={[StyleSheet.absoluteFill, styles.corners]}>
				<Svg viewBox="0 0 100 100" width="100%" height="100%">
					<Path d={CORNERS} fill="none" stroke={palettes.dark.text} strokeLinecap="round" />
				</Svg>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	square: {
		width: "100%",
		aspectRatio: 1,
		overflow: "hidden",
		borderRadius: radius.card,
		backgroundColor: palettes.dark.card,
	},
	corners: { pointerEvents: "none" },
});

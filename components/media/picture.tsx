import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

/** Fills its parent with a photo, on the white that a transparent one was most likely drawn for. */
export function Picture(
	props: Pick<ImageProps, "source" | "accessibilityLabel" | "blurRadius">,
): ReactElement {
	// The image cache on disk isn't encrypted.
	return <Image {...props} cachePolicy="none" draggable={false} style={styles.picture} />;
}

const styles = StyleSheet.create({
	picture: { ...StyleSheet.absoluteFill, backgroundColor: "white" },
});

import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { AvatarPicker } from "@/src/ports/interaction";

const AVATAR_SIDE = 320;

export function createAvatarPicker(discardFile: (uri: string) => void): AvatarPicker {
	return {
		async pick() {
			const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
			const uri = assets?.[0]?.uri;
			if (!uri) return null;
			try {
				const photo = await ImageManipulator.manipulate(uri).renderAsync();
				const side = Math.min(photo.width, photo.height);
				const square = await ImageManipulator.manipulate(uri)
					.crop({
						originX: Math.floor((photo.width - side) / 2),
						originY: Math.floor((photo.height - side) / 2),
						width: side,
						height: side,
					})
					.resize({ width: AVATAR_SIDE, height: AVATAR_SIDE })
					.renderAsync();
				const saved = await square.saveAsync({
					format: SaveFormat.JPEG,
					compress: 0.8,
					base64: true,
				});
				discardFile(saved.uri);
				return saved.base64 ?? null;
			} finally {
				discardFile(uri);
			}
		},
	};
}

import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { AvatarPicker } from "@/src/ports/interaction";
import { flattenOnWhite } from "./flatten-png";

// Even pure noise stays under MAX_AVATAR_BYTES at this size and quality.
const AVATAR_SIDE = 384;
const JPEG_QUALITY = 0.8;

async function centreSquare(uri: string): Promise<ImageRef> {
	const editor = ImageManipulator.manipulate(uri);
	// Measured after decoding, which turns the photo upright.
	const { width, height } = await editor.renderAsync();
	const side = Math.min(width, height);
	const originX = Math.floor((width - side) / 2);
	const originY = Math.floor((height - side) / 2);
	editor.crop({ originX, originY, width: side, height: side });
	if (side > AVATAR_SIDE) editor.resize({ width: AVATAR_SIDE, height: AVATAR_SIDE });
	return editor.renderAsync();
}

// Encoding starts from bare pixels, so none of the photo's metadata comes along.
async function encode(image: ImageRef, format: SaveFormat): Promise<string> {
	const { base64 } = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
	if (!base64) throw new Error("The image was saved without its base64");
	return base64;
}

export function createAvatarPicker(deleteCopies: () => void): AvatarPicker {
	return {
		async pick() {
			try {
				const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
				if (!assets?.[0]) return null;
				const png = flattenOnWhite(await encode(await centreSquare(assets[0].uri), SaveFormat.PNG));
				const opaque = ImageManipulator.manipulate(`data:image/png;base64,${png}`);
				return await encode(await opaque.renderAsync(), SaveFormat.JPEG);
			} finally {
				deleteCopies();
			}
		},
	};
}

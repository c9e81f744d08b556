import {
	ImageManipulator,
	type ImageManipulatorContext,
	type ImageResult,
	SaveFormat,
	type SaveOptions,
} from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { AppError } from "@/src/errors";
import type { PlainFiles } from "@/src/ports/files";
import type { AvatarPicker } from "@/src/ports/interaction";
import type { MediaPorts, ShrunkPhoto } from "@/src/ports/media";
import { flattenOnWhite } from "../flatten-png";

// An area, not a side, so that a long screenshot or a panorama stays readable.
const PHOTO_PIXELS = 2048 * 1536;
const THUMBNAIL_SIDE = 40;
// Even pure noise stays under MAX_AVATAR_BYTES at this size and quality.
const AVATAR_SIDE = 384;
const QUALITY = 0.8;

interface Picture {
	editor: ImageManipulatorContext;
	width: number;
	height: number;
}

/** Decoding turns a photo upright and keeps only its pixels, so no metadata can come along. */
async function edit<Result>(
	uri: string,
	use: (picture: Picture) => Promise<Result>,
): Promise<Result> {
	const editor = ImageManipulator.manipulate(uri);
	try {
		const decoded = await editor.renderAsync();
		const { width, height } = decoded;
		decoded.release();
		return await use({ editor, width, height });
	} catch (cause) {
		throw new AppError("photo_unreadable", { cause });
	} finally {
		// A bitmap takes tens of megabytes, and ten photos can't wait for the garbage collector.
		editor.release();
	}
}

function centreSquare({ editor, width, height }: Picture): Picture {
	const side = Math.min(width, height);
	const square = { width: side, height: side };
	editor.crop({ originX: (width - side) >> 1, originY: (height - side) >> 1, ...square });
	return { editor, ...square };
}

function scaleDown(picture: Picture, scale: number): Picture {
	if (scale >= 1) return picture;
	const width = Math.max(1, Math.round(picture.width * scale));
	const height = Math.max(1, Math.round(picture.height * scale));
	return { editor: picture.editor.resize({ width, height }), width, height };
}

const fitWithin = (picture: Picture, side: number): Picture =>
	scaleDown(picture, side / Math.max(picture.width, picture.height));

async function save({ editor }: Picture, options: SaveOptions): Promise<ImageResult> {
	const image = await editor.renderAsync();
	return image.saveAsync({ compress: QUALITY, ...options }).finally(() => image.release());
}

/** Photos and avatars, by one pipeline. */
export function createPhotoTools(
	plainFiles: PlainFiles,
): Pick<MediaPorts, "shrinkPhoto"> & { avatarPicker: AvatarPicker } {
	async function encode(picture: Picture, format: SaveFormat): Promise<string> {
		const { uri, base64 = "" } = await save(picture, { format, base64: true });
		plainFiles.remove(uri);
		return base64;
	}

	/** Goes through every pixel in JavaScript, so it is only for small pictures. */
	async function jpegOnWhite(picture: Picture): Promise<{ jpeg: string; wasOpaque: boolean }> {
		const png = await encode(picture, SaveFormat.PNG);
		const flat = flattenOnWhite(png);
		const jpeg = await edit(`data:image/png;base64,${flat}`, (opaque) =>
			encode(opaque, SaveFormat.JPEG),
		);
		return { jpeg, wasOpaque: flat === png };
	}

	async function toPhoto(original: Picture): Promise<ShrunkPhoto> {
		const picture = scaleDown(
			original,
			Math.sqrt(PHOTO_PIXELS / (original.width * original.height)),
		);
		const image = await picture.editor.renderAsync();
		try {
			const { jpeg, wasOpaque } = await jpegOnWhite(fitWithin(picture, THUMBNAIL_SIDE));
			const format = wasOpaque ? SaveFormat.JPEG : SaveFormat.WEBP;
			const { uri, width, height } = await image.saveAsync({ format, compress: QUALITY });
			return { uri, width, height, mime: `image/${format}`, thumbnail: jpeg };
		} finally {
			image.release();
		}
	}

	async function toAvatar(original: Picture): Promise<string> {
		return (await jpegOnWhite(fitWithin(centreSquare(original), AVATAR_SIDE))).jpeg;
	}

	return {
		shrinkPhoto: (uri) => edit(uri, toPhoto),
		avatarPicker: {
			async pick() {
				const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
				const uri = assets?.[0]?.uri;
				return uri ? edit(uri, toAvatar).finally(() => plainFiles.remove(uri)) : null;
			},
		},
	};
}

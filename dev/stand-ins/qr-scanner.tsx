import jsQR from "jsqr";
import { type CSSProperties, type ReactElement, useState } from "react";
import type { QrScannerProps } from "@/contexts/native-views";

const AREA: CSSProperties = {
	position: "absolute",
	inset: 0,
	display: "grid",
	placeContent: "center",
	justifyItems: "center",
	gap: 16,
	padding: "20%",
	color: "white",
	font: "14px system-ui",
	textAlign: "center",
};

async function decode(file: File): Promise<string | undefined> {
	const picture = await createImageBitmap(file);
	const { width, height } = picture;
	const canvas = new OffscreenCanvas(width, height).getContext("2d");
	if (!canvas) return undefined;
	canvas.drawImage(picture, 0, 0);
	return jsQR(canvas.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Two windows can't point cameras at each other, so this reads a saved picture or a screenshot. */
export function QrScanner({ onScan }: QrScannerProps): ReactElement {
	const [hasMissed, setMissed] = useState(false);

	async function read(file: File | undefined): Promise<void> {
		const text = file && (await decode(file).catch(() => undefined));
		setMissed(!text);
		if (text) onScan(text);
	}

	return (
		<label style={AREA}>
			{hasMissed && "That had no QR code. "}Choose a picture for the camera to see
			<input
				type="file"
				accept="image/*"
				style={{ width: "100%" }}
				onChange={({ target }) => read(target.files?.[0])}
			/>
		</label>
	);
}

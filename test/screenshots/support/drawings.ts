import type { Page } from "@playwright/test";

/** SVG shapes on a square of 100, which a picture of any other shape is cut from. */
export type Drawing = string;

function landscape(sky: string, haze: string, hills: [string, string, string]): Drawing {
	return `<linearGradient id="sky" x2="0" y2="1">
			<stop offset=".1" stop-color="${sky}"/><stop offset=".6" stop-color="${haze}"/>
		</linearGradient>
		<path d="M0 0h100v100H0z" fill="url(#sky)"/>
		<circle cx="66" cy="42" r="8" fill="#FFF6DE"/>
		<path d="M0 56 14 44l9 6 14-15 17 19 9-5 12 8 13-12 12 9v46H0z" fill="${hills[0]}"/>
		<path d="M0 63q18-11 38-1t62-4v42H0z" fill="${hills[1]}"/>
		<path d="M0 70q30 9 56 2t44-2v30H0zM76 72l4-15 4 15zM83 72l3-11 3 11z" fill="${hills[2]}"/>`;
}

function portrait(wall: string, skin: string, hair: string, shirt: string, locks = 0): Drawing {
	return `<path d="M0 0h100v100H0z" fill="${wall}"/>
		<path d="M60 100V32a18 18 0 0 1 36 0v68z" fill="#fff" opacity=".25"/>
		<rect x="34" y="27" width="32" height="${26 + locks}" rx="15" fill="${hair}"/>
		<path d="M21 100q0-29 29-29t29 29z" fill="${shirt}"/>
		<rect x="45" y="56" width="10" height="20" rx="5" fill="${skin}"/>
		<ellipse cx="50" cy="48" rx="13" ry="16" fill="${skin}"/>
		<path d="M36 46q0-16 14-16t14 16q-4-3-7-9-7 7-21 9z" fill="${hair}"/>
		<path d="M45 48v1M55 48v1M46 55q4 4 8 0" fill="none" stroke="#2A1A14" stroke-width="1.3" stroke-linecap="round"/>`;
}

export const DAWN = landscape("#F08F6B", "#FFDCA0", ["#9A7A96", "#3F6F78", "#153F42"]);
export const NOON = landscape("#6FB7E0", "#DDF1F0", ["#7FA6BD", "#5E9F7A", "#23594A"]);

export const FACES = {
	maya: portrait("#F6D9A8", "#C98F68", "#2E1D17", "#17695E", 20),
	jonas: portrait("#B9DCD6", "#F0C4A0", "#8A5A2E", "#2C4468"),
	amara: portrait("#F2B9A3", "#8A5638", "#1C1412", "#E9A83A", 10),
	lena: portrait("#CBC8EA", "#F3CDB2", "#B5532C", "#3A3550", 22),
};

function sourceOf(drawing: Drawing, width: number, height: number): string {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
		viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">${drawing}</svg>`;
	return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function paint(page: Page, drawing: Drawing, width: number, height: number) {
	return page.evaluateHandle(
		async ({ src, ...size }) => {
			const image = Object.assign(new Image(), { src });
			await image.decode();
			const canvas = Object.assign(document.createElement("canvas"), size);
			canvas.getContext("2d")?.drawImage(image, 0, 0);
			return canvas;
		},
		{ src: sourceOf(drawing, width, height), width, height },
	);
}

/** In base64. */
export async function jpegOf(page: Page, drawing: Drawing, width = 256, height = width) {
	const canvas = await paint(page, drawing, width, height);
	return canvas.evaluate((painted) => painted.toDataURL("image/jpeg").replace(/^.*,/, ""));
}

export async function pickedFileOf(page: Page, drawing: Drawing) {
	const buffer = Buffer.from(await jpegOf(page, drawing, 800), "base64");
	return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

export async function pointCameraAt(page: Page, drawing: Drawing): Promise<void> {
	const scene = await paint(page, drawing, 480, 480);
	await scene.evaluate((canvas) => {
		const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
		navigator.mediaDevices.getUserMedia = async (request) =>
			request?.video ? canvas.captureStream() : capture(request);
		// A canvas gives a frame only when it is drawn on.
		setInterval(() => canvas.getContext("2d")?.drawImage(canvas, 0, 0), 500);
	});
}

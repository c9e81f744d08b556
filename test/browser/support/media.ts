import { readFile } from "node:fs/promises";
import { expect, type FileChooser, type Locator, type Page } from "@playwright/test";
import type { Phone } from "./phone";

export const button = (within: Page | Locator, name: string): Locator =>
	within.getByRole("button", { name, exact: true });

type Files = Parameters<FileChooser["setFiles"]>[0];

export async function chooseFiles(control: Locator, files: Files): Promise<void> {
	const [chooser] = await Promise.all([
		control.page().waitForEvent("filechooser"),
		control.click(),
	]);
	await chooser.setFiles(files);
}

/** In an open conversation: puts files on the tray. */
export async function attach(
	{ page }: Phone,
	source: "Photo" | "Document",
	files: Files,
): Promise<void> {
	await button(page, "Attach").click();
	await chooseFiles(button(page, source), files);
	await expect(page.locator("[aria-label=Attach][aria-busy=true]")).toHaveCount(0);
}

/** The file that the app hands to the rest of the phone when the control is pressed. */
export async function handedOverBy(control: Locator): Promise<{ name: string; content: Buffer }> {
	const [download] = await Promise.all([control.page().waitForEvent("download"), control.click()]);
	return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** A picture that is black in its top left quarter, on white or, in a PNG, on nothing. */
export async function drawPicture(
	page: Page,
	type: string,
	width: number,
	height: number,
): Promise<Buffer> {
	const url = await page.evaluate(
		({ type, ...size }) => {
			const canvas = Object.assign(document.createElement("canvas"), size);
			const pen = canvas.getContext("2d");
			if (!pen) throw new Error("No canvas");
			pen.fillStyle = type === "image/png" ? "transparent" : "white";
			pen.fillRect(0, 0, size.width, size.height);
			pen.fillStyle = "black";
			pen.fillRect(0, 0, size.width / 2, size.height / 2);
			return canvas.toDataURL(type);
		},
		{ type, width, height },
	);
	return Buffer.from(url.split(",")[1] ?? "", "base64");
}

/** A picture's size, and which of its quarters are dark when it lies on white. */
export function describePicture(page: Page, content: Buffer) {
	return page.evaluate(async (base64) => {
		const picture = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
		const pen = new OffscreenCanvas(8, 8).getContext("2d");
		if (!pen) throw new Error("No canvas");
		pen.fillStyle = "white";
		pen.fillRect(0, 0, 8, 8);
		pen.drawImage(picture, 0, 0, 8, 8);
		const dark = ["top left", "top right", "bottom left", "bottom right"].filter((_, index) => {
			const [red = 0] = pen.getImageData(index % 2 ? 6 : 1, index > 1 ? 6 : 1, 1, 1).data;
			return red < 128;
		});
		return { width: picture.width, height: picture.height, dark };
	}, content.toString("base64"));
}

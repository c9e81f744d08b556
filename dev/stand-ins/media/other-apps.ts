import type { FileLabel } from "@/src/ports/files";
import type { OtherApps } from "@/src/ports/media";
import { systemPrompt } from "../system-prompt";

const SAVE = "Save file";

async function download(uri: string, { name }: FileLabel): Promise<void> {
	Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

/** Whatever leaves the app becomes a download. */
export const otherApps: OtherApps = {
	async share(uri, label) {
		const choice = await systemPrompt("Share sheet", label.name, ["Close", SAVE]);
		if (choice === SAVE) await download(uri, label);
	},
	open: download,
	saveToGallery: download,
};

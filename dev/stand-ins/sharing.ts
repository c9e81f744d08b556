import { clipboard } from "@/device/interaction";
import type { Sharing } from "@/src/ports/interaction";
import { systemPrompt } from "./system-prompt";

const COPY = "Copy text";

export const sharing: Sharing = {
	async shareText(text) {
		if ((await systemPrompt("Share sheet", text, ["Close", COPY])) === COPY)
			await clipboard.copy(text);
	},
};

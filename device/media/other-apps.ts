import { shareAsync } from "expo-sharing";
import type { OtherApps } from "@/src/ports/media";

export const otherApps: OtherApps = {
	share: (uri, { mime }) => shareAsync(uri, { mimeType: mime }),
};

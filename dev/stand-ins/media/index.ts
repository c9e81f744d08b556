import type { Launcher } from "@/src/ports/interaction";
import type { MediaPorts } from "@/src/ports/media";
import { otherApps } from "./other-apps";
import { createPermissions } from "./permissions";
import { plainFiles } from "./plain-files";

export function createBrowserMedia(launcher: Launcher): MediaPorts & { launcher: Launcher } {
	return { ...createPermissions(launcher), plainFiles, otherApps };
}

import type { MediaPorts } from "@/src/ports/media";
import { otherApps } from "./other-apps";
import { permissions } from "./permissions";
import { plainFiles } from "./plain-files";

export const mediaPorts: MediaPorts = { permissions, plainFiles, otherApps };

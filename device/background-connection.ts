import type { BackgroundConnection } from "@/src/ports/notifications";
import { needForegroundService } from "./foreground-service";

export const backgroundConnection: BackgroundConnection = {
	start: () => needForegroundService("connection", true),
	stop: () => needForegroundService("connection", false),
};

import BackgroundService from "react-native-background-actions";
import { withTimeout } from "@/src/support/timing";
import { takeTurns } from "@/src/support/turns";

const START_PATIENCE_MS = 5000;

const WORDING = {
	connection: {
		taskTitle: "Background connection",
		taskDesc: "Alcove is ready to receive messages",
	},
	call: { taskTitle: "Call in progress", taskDesc: "Tap to return to Alcove" },
};

type Need = keyof typeof WORDING;

const needs = new Set<Need>();
const inTurn = takeTurns();
let hasMicrophone = false;

/** Resolves once it is in the foreground: Android ends an app that stops it before then. */
async function start(need: Need): Promise<void> {
	await BackgroundService.stop();
	hasMicrophone = need === "call";
	const started = new Promise<void>((resolve, reject) => {
		// The task has no work. While it lasts, Android keeps the process and its timers running.
		const task = (): Promise<void> => new Promise(() => resolve());
		BackgroundService.start(task, {
			...WORDING[need],
			taskName: need,
			taskIcon: { name: "notification_icon", type: "drawable" },
			foregroundServiceType: hasMicrophone
				? ["remoteMessaging", "microphone"]
				: ["remoteMessaging"],
		}).catch(reject);
	});
	await withTimeout(started, START_PATIENCE_MS);
}

/** Android's one foreground service runs while anything needs it. A plugin declares its types. */
export function needForegroundService(need: Need, isNeeded: boolean): Promise<void> {
	if (isNeeded) needs.add(need);
	else needs.delete(need);
	return inTurn(() => {
		if (needs.size === 0) return BackgroundService.stop();
		const shown = needs.has("call") ? "call" : "connection";
		// A call can end in the background, where a service can't start, so the type is never narrowed.
		const isFit = BackgroundService.isRunning() && (hasMicrophone || shown === "connection");
		return isFit ? BackgroundService.updateNotification(WORDING[shown]) : start(shown);
	});
}

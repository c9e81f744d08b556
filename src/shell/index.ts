import { AppError, hasCode } from "../errors";
import { scopedLogger } from "../logger";
import type { Device } from "../ports/device";
import { type Observable, observable } from "../support/observable";
import { Tasks } from "../support/tasks";
import { DEFAULT_TIMING, type Timing } from "../support/timing";
import { createSwitchboard, type Switchboard } from "./calls/switchboard";
import { guardCapture } from "./capture-guard";
import { createLock } from "./lock";
import { createNotifications, type Notifications } from "./notifications";
import type { ShellParts } from "./parts";
import type { Place } from "./place";
import { clearPlainFiles, dropUnsentOnClose } from "./plain-files";
import { resetIfEmpty } from "./profile-actions";
import { createProfiles } from "./profiles";
import { preferencesRecord } from "./records";
import { guardSession } from "./session-guard";

/** "waiting" follows a read that failed. It is tried again for as long as it takes. */
type Startup = "starting" | "waiting" | "too_new" | "ready";

export interface Shell extends ShellParts {
	startup: Observable<Startup>;
	notifications: Notifications;
	switchboard: Switchboard;
	close(): Promise<void>;
}

/** All of the app above one client: the lock, the preferences and the profiles. It starts by itself. */
export function createShell(device: Device, timing: Timing = DEFAULT_TIMING): Shell {
	const tasks = new Tasks(scopedLogger(device.log, "shell"), timing);
	const parts: ShellParts = {
		device,
		tasks,
		lock: createLock(device, tasks),
		preferences: preferencesRecord(device.secrets),
		profiles: createProfiles(device, timing),
		destination: observable<Place | null>(null),
		whereabouts: observable<Place | null>(null),
	};
	const { lock, preferences, profiles } = parts;
	const startup = observable<Startup>("starting");
	const notifications = createNotifications(parts);
	const switchboard = createSwitchboard(parts, notifications);
	profiles.onOpened(({ id, client }) => guardSession(parts, id, client));
	profiles.onOpened(({ client }) => dropUnsentOnClose(parts, client));

	// One profile's database mustn't hold up the others, so it is waited for after start-up.
	const openStragglers = tasks.chore("opening a profile", async () => {
		const isAnyWaiting = (): boolean =>
			profiles.get().some(({ trouble }) => trouble === "storage_failed");
		if (isAnyWaiting()) await profiles.open();
		if (isAnyWaiting()) throw new AppError("storage_failed");
	});

	const start = tasks.chore("starting", async () => {
		if (startup.get() === "ready") return openStragglers();
		try {
			await preferences.load();
			await profiles.open();
			await lock.load();
			await resetIfEmpty(parts);
		} catch (error) {
			if (hasCode(error, "store_too_new")) return startup.set("too_new");
			startup.set("waiting");
			throw error;
		}
		guardCapture(parts);
		clearPlainFiles(parts);
		notifications.start();
		startup.set("ready");
		openStragglers();
	});

	tasks.onStop(
		device.lifecycle.onChange((phase) => {
			if (phase !== "active") return;
			start();
			for (const { client } of profiles.get()) client?.connection.check();
		}),
	);
	start();

	return {
		...parts,
		startup,
		notifications,
		switchboard,
		close() {
			tasks.stop();
			return profiles.close();
		},
	};
}

import type { Client } from "../client";
import { takes, trays } from "../stores/tray";
import type { ShellParts } from "./parts";

/** For start-up: an app that was killed had no chance to remove its plain copies. */
export function clearPlainFiles({ device, tasks }: ShellParts): void {
	tasks.detach("clearing plain files", Promise.resolve().then(device.plainFiles.clear));
}

/** What a profile had picked or recorded, and never sent, goes when the profile does. */
export function dropUnsentOnClose({ device }: ShellParts, { store, tasks }: Client): void {
	tasks.onStop(() => {
		const unsent = [...store.all(trays).flat(), ...store.all(takes)];
		for (const { uri } of unsent) device.plainFiles.remove(uri);
	});
}

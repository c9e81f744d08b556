import type { Notifier } from "../../ports/notifications";
import { type MessageRef, messageKey } from "../../stores/messages";
import { formatPlace } from "../place";
import type { Wording } from "./wording";

// Android silently drops an app's notifications beyond fifty, and five profiles share those.
export const TRAY_LIMIT = 9;

interface Entry extends MessageRef {
	/** Unknown for one that an earlier run of the app showed. */
	wording?: Wording;
}

/** One profile's share of the notification tray: an entry for each message, oldest first. */
export interface Tray {
	entries(): Entry[];
	/** Takes charge of what an earlier run of the app left there. */
	adopt(): Promise<void>;
	add(message: MessageRef, wording: Wording, isSilent: boolean): Promise<void>;
	/** Never brings back one that the user has swiped away. */
	reword(entry: Entry, wording: Wording): Promise<void>;
	remove(message: MessageRef): Promise<void>;
}

export function openTray(notifier: Notifier, profileId: string): Tray {
	const prefix = `${profileId}/message/`;
	const idOf = (message: MessageRef): string => prefix + messageKey(message);
	const shown = new Map<string, Entry>();

	const remove: Tray["remove"] = async (message) => {
		await notifier.dismiss(idOf(message));
		shown.delete(idOf(message));
	};

	const add: Tray["add"] = async ({ conversationId, id }, wording, isSilent) => {
		const entry = { conversationId, id, wording };
		const href = formatPlace({ profileId, href: `/chat/${conversationId}` });
		await notifier.show({ id: idOf(entry), ...wording, href, isSilent });
		shown.set(idOf(entry), entry);
		const [oldest] = shown.values();
		if (oldest && shown.size > TRAY_LIMIT) await remove(oldest);
	};

	return {
		entries: () => [...shown.values()],
		add,
		remove,
		async adopt() {
			for (const trayId of await notifier.shownIds()) {
				if (!trayId.startsWith(prefix)) continue;
				const [conversationId = "", id = ""] = trayId.slice(prefix.length).split("/");
				shown.set(trayId, { conversationId, id });
			}
		},
		async reword(entry, wording) {
			if (entry.wording?.title === wording.title && entry.wording.body === wording.body) return;
			const isStillThere = (await notifier.shownIds()).includes(idOf(entry));
			await (isStillThere ? add(entry, wording, true) : remove(entry));
		},
	};
}

/** Takes down every notification whose id begins with the profile's. */
export async function clearTray(notifier: Notifier, profileId: string): Promise<void> {
	const ids = (await notifier.shownIds()).filter((id) => id.startsWith(`${profileId}/`));
	await Promise.all(ids.map((id) => notifier.dismiss(id)));
}

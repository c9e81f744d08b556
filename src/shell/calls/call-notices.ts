import type { LocalNotification } from "../../ports/notifications";
import { unseenMissedIds } from "../../stores/call-log";
import { type IncomingCall, incomingCall } from "../../stores/calls";
import { titleOf } from "../../stores/participants";
import type { ShellParts } from "../parts";
import { formatPlace } from "../place";
import { labelOf } from "../profile";
import type { Line } from "./line";

/** Keeps two notifications true for a profile: one for a call that rings, one for those missed. */
export function announceCalls(shell: ShellParts, line: Line, isQuiet: () => boolean): void {
	const { device, preferences, profiles } = shell;
	const { notifier, lifecycle } = device;
	const { store, tasks } = line.client;
	const [ringingId, missedId] = [`${line.id}/call/ringing`, `${line.id}/call/missed`];
	const placeAt = (href: string): string => formatPlace({ profileId: line.id, href });
	let missedBefore = store.value(unseenMissedIds).length;

	/** Like a message's, it names nobody unless previews are on. */
	function preview(call?: IncomingCall): Pick<LocalNotification, "body"> {
		if (!preferences.get().showsPreviews) return {};
		const profile = profiles.get().length > 1 ? profiles.find(line.id) : undefined;
		const parts = [call && titleOf(store, call.conversationId), profile && labelOf(profile)];
		return { body: parts.filter(Boolean).join(" · ") || undefined };
	}

	const announceRinging = tasks.chore("announcing a call", async () => {
		const call = store.value(incomingCall);
		if (!call || lifecycle.phase() !== "background") return notifier.dismiss(ringingId);
		const title = `Incoming ${call.kind} call`;
		const href = placeAt(`/chat/${call.conversationId}`);
		await notifier.show({ id: ringingId, title, href, ...preview(call) });
	});

	const announceMissed = tasks.chore("announcing a missed call", async () => {
		const count = store.value(unseenMissedIds).length;
		const isNews = count > missedBefore && !isQuiet();
		missedBefore = count;
		if (count === 0) return notifier.dismiss(missedId);
		const title = count === 1 ? "Missed call" : `${count} missed calls`;
		if (isNews) await notifier.show({ id: missedId, title, href: placeAt("/calls"), ...preview() });
	});

	store.watchValue(incomingCall, announceRinging);
	store.watchValue(unseenMissedIds, announceMissed);
	tasks.onStop(lifecycle.onChange(announceRinging));
	announceRinging();
}

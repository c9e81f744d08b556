import type { Client } from "../../client";
import { isMuted } from "../../stores/chat-marks";
import { chats } from "../../stores/chats";
import type { Transaction } from "../../stores/engine/transaction";
import { isUnread } from "../../stores/history";
import type { Message, MessageRef } from "../../stores/messages";
import { walkBack } from "../../stores/pages";
import { findMessage } from "../../stores/places";
import { takeTurns } from "../../support/turns";
import type { ShellParts } from "../parts";
import { labelOf } from "../profile";
import { isQuiet } from "../quiet";
import { listenForPush } from "./push";
import { openTray, TRAY_LIMIT } from "./tray";
import { previewOf, WITHOUT_PREVIEW, type Wording } from "./wording";

/** Announces each of a profile's new messages once, and keeps the tray true to what is unread. */
export function startAnnouncer(shell: ShellParts, profileId: string, client: Client): void {
	const { device, preferences, profiles, whereabouts } = shell;
	const { store, tasks, clock } = client;
	const tray = openTray(device.notifier, profileId);
	const inTurn = takeTurns();
	const consideredUpTo = new Map(store.all(chats).map((chat) => [chat.id, chat.receivedUpTo]));
	const changedChatIds = new Set<string>();

	function describe(message: Message): Wording {
		if (!preferences.get().showsPreviews) return WITHOUT_PREVIEW;
		const profile = profiles.get().length > 1 ? profiles.find(profileId) : undefined;
		return previewOf(store, message, profile && labelOf(profile));
	}

	function isHushed(chatId: string): boolean {
		const profile = profiles.find(profileId);
		const place = device.lifecycle.phase() === "active" ? whereabouts.get() : null;
		if (place?.profileId === profileId && place.href === `/chat/${chatId}`) return true;
		if (isMuted(store, chatId, clock.serverNow())) return true;
		return !profile || isQuiet(profile.settings, clock.now());
	}

	async function takeArrivals(tx: Transaction): Promise<Message[]> {
		const arrivals: Message[] = [];
		for (const chatId of changedChatIds) {
			const since = consideredUpTo.get(chatId) ?? 0;
			const upTo = Math.max(since, tx.get(chats, chatId)?.receivedUpTo ?? 0);
			const enough = arrivals.length + TRAY_LIMIT;
			if (upTo > since && !isHushed(chatId)) {
				await walkBack(tx, chatId, (message) => {
					if (message.stamp > since && isUnread(tx, message)) arrivals.push(message);
					return message.stamp > since && arrivals.length < enough;
				});
			}
			consideredUpTo.set(chatId, upTo);
			changedChatIds.delete(chatId);
		}
		return arrivals.sort((a, b) => a.stamp - b.stamp).slice(-TRAY_LIMIT);
	}

	function findUnread(ref: MessageRef): Promise<Message | undefined> {
		return store.transact(async (tx) => {
			const message = await findMessage(tx, ref);
			return message && isUnread(tx, message) ? message : undefined;
		});
	}

	const announce = tasks.chore("announcing messages", () =>
		inTurn(async () => {
			const arrivals = await store.transact(takeArrivals);
			for (const message of arrivals)
				await tray.add(message, describe(message), message !== arrivals.at(-1));
		}),
	);

	const tidy = tasks.chore("tidying notifications", () =>
		inTurn(async () => {
			for (const entry of tray.entries()) {
				const message = await findUnread(entry);
				await (message ? tray.reword(entry, describe(message)) : tray.remove(entry));
			}
		}),
	);

	tasks.detach("reading the tray", inTurn(tray.adopt).then(tidy));
	tasks.onStop(preferences.subscribe(tidy));
	store.watch(chats, (chatId) => {
		changedChatIds.add(chatId);
		tidy();
	});
	listenForPush(device, client, () => {
		announce();
		// An edit to an older message leaves its chat's row as it was.
		tidy();
	});
}

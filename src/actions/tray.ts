import { messageText } from "@alcove/protocol/text";
import type { ChosenTraits } from "../content/traits";
import { AppError, checkInput } from "../errors";
import { prepareDocument, preparePhoto } from "../media/prepare";
import type { MediaPorts, PickedFile } from "../ports/media";
import { type Take, type TrayItem, takes, trays } from "../stores/tray";
import { sendFile } from "./attachments";
import type { ActionContext } from "./context";
import { deleteForMe } from "./messages";

export const MAX_TRAY_ITEMS = 10;

/** The composer of one chat, on the device that holds its plain files. */
export interface Desk {
	context: ActionContext;
	device: MediaPorts;
	conversationId: string;
}

function itemsOn({ context, conversationId }: Desk): TrayItem[] {
	return context.store.get(trays, conversationId) ?? [];
}

function arrange({ context, conversationId }: Desk, items: TrayItem[]): void {
	context.store.put(trays, conversationId, items.length > 0 ? items : undefined);
}

/** Takes all that it can, then rejects with what was wrong with the first that it couldn't. */
async function addAll<Picked extends { uri: string }>(
	desk: Desk,
	picks: Picked[],
	prepare: (picked: Picked) => Promise<TrayItem>,
): Promise<void> {
	const problems: unknown[] = [];
	for (const picked of picks) {
		try {
			if (itemsOn(desk).length >= MAX_TRAY_ITEMS) throw new AppError("tray_full");
			const item = await prepare(picked);
			arrange(desk, [...itemsOn(desk), item]);
			if (item.uri === picked.uri) continue;
		} catch (error) {
			problems.push(error);
		}
		desk.device.plainFiles.remove(picked.uri);
	}
	if (problems.length > 0) throw problems[0];
}

export function addPhotos(desk: Desk, uris: string[]): Promise<void> {
	const picks = uris.map((uri) => ({ uri }));
	return addAll(desk, picks, ({ uri }) => preparePhoto(desk.device, uri));
}

export function addDocuments(desk: Desk, picks: PickedFile[]): Promise<void> {
	return addAll(desk, picks, (picked) => prepareDocument(desk.device, picked));
}

export function removeFromTray(desk: Desk, { uri }: TrayItem): void {
	const others = itemsOn(desk).filter((item) => item.uri !== uri);
	arrange(desk, others);
	desk.device.plainFiles.remove(uri);
}

/** Whether it would go with its location and other metadata. */
export function isPhotoAsDocument({ details }: TrayItem): boolean {
	return details.type === "file" && /^image\/(?!svg)/.test(details.mime);
}

export async function turnIntoPhotos(desk: Desk): Promise<void> {
	for (const { uri } of itemsOn(desk).filter(isPhotoAsDocument)) {
		const photo = await preparePhoto(desk.device, uri);
		const items = itemsOn(desk).map((item) => (item.uri === uri ? photo : item));
		arrange(desk, items);
		// The document may have been taken off the tray meanwhile.
		const unused = items.includes(photo) ? uri : photo.uri;
		if (photo.uri !== uri) desk.device.plainFiles.remove(unused);
	}
}

/** A screen that is reopened while a file is being sealed offers Send again. */
function inTurn<Result>(desk: Desk, send: () => Promise<Result>): Promise<Result> {
	return desk.context.tasks.inTurn(`sending files/${desk.conversationId}`, send);
}

/** Sends each as a message of its own, the last with the caption. False if that one didn't go. */
export async function sendTray(
	desk: Desk,
	typed: string,
	traits: ChosenTraits = {},
): Promise<boolean> {
	const { context, device, conversationId } = desk;
	const text = typed.trim() && checkInput(messageText, typed);
	context.typing.report(conversationId, false);
	const items = itemsOn(desk);
	// Sealing a large file takes long enough for the user to take one back.
	const isStillWanted = ({ uri }: TrayItem): boolean =>
		itemsOn(desk).some((item) => item.uri === uri);

	return inTurn(desk, async () => {
		for (const item of items) {
			if (!isStillWanted(item)) continue;
			const isLast = item === items.findLast(isStillWanted);
			const details = isLast ? { ...item.details, ...traits, text } : item.details;
			const ref = await sendFile(context, device.plainFiles, conversationId, { ...item, details });
			if (!isStillWanted(item)) {
				await deleteForMe(context, ref);
				continue;
			}
			removeFromTray(desk, item);
			if (isLast) return true;
		}
		return false;
	});
}

export function keepTake({ context, conversationId }: Desk, take: Take): void {
	context.store.put(takes, conversationId, take);
}

export function discardTake({ context: { store }, device, conversationId }: Desk): void {
	const take = store.get(takes, conversationId);
	store.put(takes, conversationId, undefined);
	if (take) device.plainFiles.remove(take.uri);
}

/** If this fails, the take is still there to try again. */
export function sendTake(desk: Desk, traits: ChosenTraits = {}): Promise<void> {
	const { context, device, conversationId } = desk;
	return inTurn(desk, async () => {
		const take = context.store.get(takes, conversationId);
		if (!take) return;
		const details = { ...take.details, ...traits };
		await sendFile(context, device.plainFiles, conversationId, { uri: take.uri, details });
		discardTake(desk);
	});
}

/** Discards all that was picked or recorded but not sent. */
export function clearDesk(desk: Desk): void {
	for (const item of itemsOn(desk)) removeFromTray(desk, item);
	discardTake(desk);
}

import { chunkIndexes, MAX_FILE_BYTES } from "@alcove/protocol/attachments";
import type { ChosenTraits } from "../content/traits";
import { joinBytes, toBase64 } from "../crypto/bytes";
import { contentSpan, sealedSize } from "../crypto/file";
import { AppError, hasCode } from "../errors";
import { setPresence } from "../media/download";
import type { FileContent } from "../media/file-vault";
import { handOver } from "../media/hand-over";
import { type PlainCopy, withPlainFile, writePlainCopy } from "../media/plain-file";
import { playbackRate } from "../media/playback";
import type { FileLabel, PlainFiles } from "../ports/files";
import type { HandOver } from "../ports/media";
import { type FileDetails, type FileMessage, hasFile } from "../stores/attachments";
import { type MessageRef, messageKey } from "../stores/messages";
import { continueRun, findMessage } from "../stores/places";
import { addTransfer, strayFiles, transfers } from "../stores/transfers";
import type { Unsent } from "../stores/tray";
import { enqueue } from "../sync/outbox/enqueue";
import type { ActionContext } from "./context";

const PLAYBACK_RATES = [1, 1.5, 2];

const NAMES = {
	"image/jpeg": "photo.jpg",
	"image/webp": "photo.webp",
	"image/gif": "animation.gif",
	"audio/mp4": "voice-note.m4a",
	"audio/webm": "voice-note.webm",
};

async function sealAndSend(
	context: ActionContext,
	conversationId: string,
	content: FileContent,
	details: FileDetails & ChosenTraits,
): Promise<MessageRef> {
	if (content.size > MAX_FILE_BYTES) throw new AppError("file_too_large");
	const { store, files, newId } = context;
	const ref = await store.transact((tx) => {
		const next = { conversationId, id: continueRun(tx, conversationId, newId()) };
		tx.put(strayFiles, messageKey(next), { ...next, isBeingSealed: true });
		return next;
	});
	try {
		const file = { id: newId(), ...(await files.seal(ref, content)) };
		return await store.transact((tx) => {
			tx.put(strayFiles, messageKey(ref), undefined);
			return enqueue(context, tx, conversationId, { ...details, file }, { id: ref.id });
		});
	} catch (error) {
		await files.remove(ref);
		throw error;
	}
}

/** Resolves once the file is sealed on disk and its plain copy is gone. Works offline. */
export async function sendFile(
	context: ActionContext,
	plainFiles: PlainFiles,
	conversationId: string,
	{ uri, details }: Omit<Unsent<FileDetails & ChosenTraits>, "size">,
): Promise<MessageRef> {
	const ref = await withPlainFile(plainFiles, uri, ({ size, read }) => {
		async function chunk(index: number): Promise<Uint8Array> {
			const { length } = contentSpan(size, index);
			const bytes = length > 0 ? await read(length) : new Uint8Array();
			if (bytes.length !== length) throw new AppError("file_unreadable");
			return bytes;
		}
		return sealAndSend(context, conversationId, { size, chunk }, details);
	});
	plainFiles.remove(uri);
	return ref;
}

/** Under a new key and id, so that the server can't tell that it has seen the file before. */
export async function forwardAttachment(
	context: ActionContext,
	message: FileMessage,
	conversationId: string,
): Promise<MessageRef> {
	const { file, presence, replyTo, expiresAfter, ...details } = message.body;
	if (presence !== "here") throw new AppError("file_unfetched");
	const content = context.files.open(message, file);
	return sealAndSend(context, conversationId, content, { ...details, isForwarded: true });
}

export function fetchFile({ store }: ActionContext, ref: MessageRef): Promise<void> {
	return store.transact(async (tx) => {
		const message = await findMessage(tx, ref);
		if (!hasFile(message) || message.body.presence === "here") return;
		addTransfer(tx, "down", message);
		await setPresence(tx, ref, "fetching");
	});
}

/** What has arrived is kept for the next try. */
export function stopFetching({ store }: ActionContext, ref: MessageRef): Promise<void> {
	return store.transact(async (tx) => {
		if (tx.get(transfers, messageKey(ref))?.direction !== "down") return;
		tx.put(transfers, messageKey(ref), undefined);
		await setPresence(tx, ref, "unfetched");
	});
}

async function* unseal(
	{ files, store }: ActionContext,
	message: FileMessage,
): AsyncIterable<Uint8Array> {
	const { size, chunk } = files.open(message, message.body.file);
	try {
		for (const index of chunkIndexes(sealedSize(size))) yield await chunk(index);
	} catch (error) {
		if (hasCode(error, "file_damaged")) {
			await files.remove(message);
			await store.transact((tx) => setPresence(tx, message, "file_damaged"));
		}
		throw error;
	}
}

function labelOf({ body }: FileMessage): FileLabel {
	return { name: body.type === "file" ? body.name : NAMES[body.mime], mime: body.mime };
}

/** Opens, shares or saves a message's file. */
export function handOverFile(
	context: ActionContext,
	plainFiles: PlainFiles,
	message: FileMessage,
	give: HandOver,
): Promise<void> {
	return handOver(context.tasks, plainFiles, give, labelOf(message), unseal(context, message));
}

/** A data URI, so that showing a photo puts no plain copy on disk. */
export async function photoUriOf(context: ActionContext, message: FileMessage): Promise<string> {
	const chunks: Uint8Array[] = [];
	for await (const chunk of unseal(context, message)) chunks.push(chunk);
	return `data:${message.body.mime};base64,${toBase64(context.sodium, joinBytes(...chunks))}`;
}

export function plainCopyOf(
	context: ActionContext,
	plainFiles: PlainFiles,
	message: FileMessage,
): PlainCopy {
	return async (use) => {
		const uri = await writePlainCopy(plainFiles, labelOf(message), unseal(context, message));
		await use(uri).finally(() => plainFiles.remove(uri));
	};
}

export function changePlaybackRate({ store }: ActionContext): void {
	store.set(playbackRate, PLAYBACK_RATES.find((rate) => rate > store.value(playbackRate)) ?? 1);
}

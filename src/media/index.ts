import { releaseAttachment } from "@alcove/protocol/attachments";
import { createChunkApi } from "../api/chunks";
import type { Credentials } from "../api/rest";
import { type MessageRef, messageKey } from "../stores/messages";
import { type ProfilePorts, sealedFilesOf } from "../stores/profile-data";
import { owedReleases, strayFiles } from "../stores/transfers";
import type { SyncContext } from "../sync/context";
import type { MediaContext } from "./context";
import { FileVault } from "./file-vault";
import { startTransfers } from "./transfers";

function startErasing(
	{ store, tasks, files }: MediaContext,
	whenIdle: (ref: MessageRef) => Promise<unknown>,
): void {
	// Whatever was being sealed when the app last stopped will never get its message.
	const interrupted = new Set(store.ids(strayFiles));
	const erase = tasks.chore("erasing files", async () => {
		const due = store
			.all(strayFiles)
			.filter((stray) => !stray.isBeingSealed || interrupted.has(messageKey(stray)));
		if (due.length === 0) return;
		for (const stray of due) await whenIdle(stray).then(() => files.remove(stray));
		await store.transact((tx) => {
			for (const stray of due) tx.put(strayFiles, messageKey(stray), undefined);
		});
	});
	store.watch(strayFiles, erase);
	erase();
}

function startReleasing({ store, tasks, link, rest }: SyncContext): void {
	const release = tasks.chore("releasing files", async () => {
		for (const id of store.ids(owedReleases)) {
			if (!link.isUp()) return;
			await rest(releaseAttachment, { params: { id } });
			await store.transact((tx) => tx.put(owedReleases, id, undefined));
		}
	});
	store.watch(owedReleases, release);
	link.onUp(release);
}

/** Keeps the files on this device and on the server in step with the messages. */
export function startFiles(
	sync: SyncContext,
	ports: ProfilePorts,
	credentials: Credentials,
): FileVault {
	const files = new FileVault(sealedFilesOf(ports), sync.sodium, sync.clock);
	const context = { ...sync, files, chunkApi: createChunkApi(ports.serverUrl, credentials) };
	startErasing(context, startTransfers(context));
	startReleasing(context);
	return files;
}

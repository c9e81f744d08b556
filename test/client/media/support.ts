import { createHash } from "node:crypto";
import { readdir } from "node:fs/promises";
import path from "node:path";
import { memoryFiles } from "@/dev/headless/memory-files";
import { plainCopyOf } from "@/src/actions/attachments";
import { addDocuments, type Desk, sendTray } from "@/src/actions/tray";
import { type FileMessage, hasFile, type Presence } from "@/src/stores/attachments";
import type { MessageRef } from "@/src/stores/messages";
import { fakeMedia } from "@/test/fakes/media";
import { eventually } from "@/test/harness/eventually";
import type { MemberOptions } from "@/test/harness/member";
import { setUpWorld } from "@/test/harness/world";

export const MEGABYTE = 1024 * 1024;

export const hashOf = (bytes: Uint8Array = new Uint8Array(1)): string =>
	createHash("sha1").update(bytes).digest("hex");

/** Runs before each chunk's upload or write, and can hold it up or fail it. */
type Trap = (index: number) => Promise<unknown> | undefined;

export function setUpMediaWorld() {
	const world = setUpWorld();

	/** A member whose files a test can look into and break. */
	async function join(name: string, options?: MemberOptions) {
		const device = fakeMedia();
		const sealedFiles = new Map<string, Uint8Array[]>();
		const memory = memoryFiles(sealedFiles);
		const traps: { upload?: Trap; write?: Trap } = {};
		const openSealedFiles = (): typeof memory => ({
			...memory,
			async write(file, index, chunk) {
				await traps.write?.(index);
				return memory.write(file, index, chunk);
			},
			async upload(file, index, request) {
				await traps.upload?.(index);
				return memory.upload(file, index, request);
			},
		});
		const member = await world.join(name, { ...options, ports: { openSealedFiles } });
		const desk = (conversationId: string): Desk => ({
			context: member.client,
			device,
			conversationId,
		});

		function fileIs(ref: MessageRef, presence: Presence): Promise<FileMessage> {
			return eventually(async () => {
				const message = await member.message(ref);
				if (!hasFile(message)) throw new Error("That message has no file");
				expect(message.body.presence).toBe(presence);
				return message;
			});
		}

		return Object.assign(member, {
			device,
			sealedFiles,
			traps,
			desk,
			fileIs,
			async sendDocument(chat: string, content: Uint8Array, name = "report.pdf") {
				const uri = device.plainFiles.add(content);
				const earlier = (await member.history(chat)).map(({ id }) => id);
				await addDocuments(desk(chat), [{ uri, name, mime: "application/pdf" }]);
				await sendTray(desk(chat), "");
				const sent = (await member.history(chat)).find(({ id }) => !earlier.includes(id));
				if (!hasFile(sent)) throw new Error("No file was sent");
				return sent;
			},
			/** Waits for a message's file, and gives the hash of what it opens to. */
			async opened(ref: MessageRef) {
				let hash = "";
				const withPlainCopy = plainCopyOf(
					member.client,
					device.plainFiles,
					await fileIs(ref, "here"),
				);
				await withPlainCopy(async (uri) => {
					hash = hashOf(device.plainFiles.contents.get(uri));
				});
				return hash;
			},
		});
	}

	const rowOf = async ({ body }: FileMessage) =>
		(await world.server.query("select * from attachments where id = $1", [body.file.id]))[0];

	return {
		world,
		join,
		rowOf,
		/** Two people who have added each other, so that their files download by themselves. */
		async contacts(options?: MemberOptions) {
			const [ava, ben] = await Promise.all([join("Ava", options), join("Ben", options)]);
			await ben.add(ava);
			return { ava, ben, chat: await ava.add(ben) };
		},
		/** The paths of an attachment's blobs, by its row. */
		async blobsOf(row: Awaited<ReturnType<typeof rowOf>>) {
			const { blobDirectory } = world.server;
			const names = (await readdir(blobDirectory)).filter((name) =>
				name.startsWith(row?.object_key),
			);
			return names.sort().map((name) => path.join(blobDirectory, name));
		},
	};
}

/** A trap that holds every chunk from `firstHeld` on, until it is opened. */
export function gate(firstHeld = 0) {
	const seen: number[] = [];
	let open = () => {};
	const opened = new Promise<void>((resolve) => {
		open = resolve;
	});
	const trap: Trap = (index) => {
		seen.push(index);
		return index >= firstHeld ? opened : undefined;
	};
	return {
		trap,
		open,
		reaches: (index: number) => eventually(() => expect(seen).toContain(index)),
	};
}

import { createHash } from "node:crypto";
import { readdir } from "node:fs/promises";
import path from "node:path";
import { directConversationId } from "@alcove/protocol/conversations";
import { memoryFiles } from "@/dev/headless/memory-files";
import { plainCopyOf } from "@/src/actions/attachments";
import { eraseChat } from "@/src/actions/chat-list";
import { addDocuments, type Desk, sendTray } from "@/src/actions/tray";
import { type FileMessage, hasFile, type Presence } from "@/src/stores/attachments";
import type { MessageRef } from "@/src/stores/messages";
import { fakeMedia } from "@/test/fakes/media";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { setUpWorld } from "@/test/harness/world";

export const MEGABYTE = 1024 * 1024;

export const hashOf = (bytes: Uint8Array = new Uint8Array(1)): string =>
	createHash("sha1").update(bytes).digest("hex");

/** Runs before each chunk's upload or write, and can hold it up or fail it. */
type Trap = (index: number) => Promise<unknown> | undefined;

export function setUpMediaWorld() {
	const world = setUpWorld();

	/** Restarts a member on an empty folder of files, which a test can look into and break. */
	async function equip(member: Member) {
		const device = fakeMedia();
		const sealedFiles = new Map<string, Uint8Array[]>();
		const memory = memoryFiles(sealedFiles);
		const traps: { upload?: Trap; write?: Trap } = {};
		member.phone.ports.openSealedFiles = () => ({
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
		await member.restart();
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

	const join = (name: string) => world.join(name).then(equip);
	const regular = (name: string) => world.regular(name).then(equip);

	const rowOf = async ({ body }: FileMessage) =>
		(await world.server.query("select * from attachments where id = $1", [body.file.id]))[0];

	return {
		world,
		join,
		rowOf,
		regular,
		/** Two people in an empty chat, who have added each other, so that files download by themselves. */
		async contacts(meet = regular) {
			const [ava, ben] = await Promise.all([meet("Ava"), meet("Ben")]);
			const chat = directConversationId(ava.id, ben.id);
			await Promise.all([ava, ben].map(({ client }) => eraseChat(client, chat)));
			await Promise.all([ava.add(ben), ben.add(ava)]);
			await Promise.all([ava, ben].map((member) => member.is("online")));
			return { ava, ben, chat };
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

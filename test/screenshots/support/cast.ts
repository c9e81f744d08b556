import { randomBytes } from "node:crypto";
import { saveProfile } from "@/src/actions/account";
import { sendFile } from "@/src/actions/attachments";
import { WAVEFORM_BARS } from "@/src/content/attachments";
import type { FileDetails } from "@/src/stores/attachments";
import { test as base } from "@/test/browser/support/members";
import type { Phone } from "@/test/browser/support/phone";
import { type Person, startChat, tap } from "@/test/browser/support/steps";
import { fakePlainFiles } from "@/test/fakes/plain-files";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { type Drawing, jpegOf } from "./drawings";

export type Friend = Member & { chatId: string };

interface Fixtures {
	/** Whose phone the pictures show. */
	maya: Person;
	/** Someone whom Maya has added, and who has added her. Starts and ends on Chats. */
	newFriend(name: string, face?: Drawing): Promise<Friend>;
}

export const test = base.extend<Fixtures>({
	async maya({ newPerson }, use) {
		await use(await newPerson("Maya Rao"));
	},
	async newFriend({ maya, newMember }, use) {
		await use(async (displayName, face) => {
			const member = await newMember(displayName);
			const avatar = face && (await jpegOf(maya.page, face));
			await saveProfile(member.client, { displayName, avatar });
			await startChat(maya, member);
			await tap(maya, "Back");
			return Object.assign(member, { chatId: await member.add(maya) });
		});
	},
});

/** Presses the first button whose name holds these words. */
export function open({ page }: Phone, name: string): Promise<void> {
	return page.getByRole("main").getByRole("button", { name }).first().click();
}

export function openTab({ page }: Phone, name: string): Promise<void> {
	return page.getByRole("tab", { name }).click();
}

export function fill({ page }: Phone, name: string, text: string): Promise<void> {
	return page.getByRole("textbox", { name }).fill(text);
}

export async function hold({ page }: Phone, words: string): Promise<void> {
	await page.getByText(words).filter({ visible: true }).last().hover();
	await page.mouse.down();
	await page.getByRole("dialog").waitFor();
	await page.mouse.up();
}

export function received(member: Member, chatId: string, text: string) {
	return eventually(async () => {
		const history = await member.history(chatId);
		const message = history.find(({ body }) => "text" in body && body.text === text);
		if (!message) throw new Error(`“${text}” hasn't arrived`);
		return message;
	});
}

function share({ client }: Member, chatId: string, content: Uint8Array, details: FileDetails) {
	const plainFiles = fakePlainFiles();
	return sendFile(client, plainFiles, chatId, { uri: plainFiles.add(content), details });
}

export async function sendPhoto({ page }: Phone, from: Friend, drawing: Drawing, text: string) {
	const [width, height] = [900, 660];
	const content = Buffer.from(await jpegOf(page, drawing, width, height), "base64");
	const thumbnail = await jpegOf(page, drawing, 32, 20);
	const photo = { type: "image", mime: "image/jpeg", width, height, thumbnail, text } as const;
	return share(from, from.chatId, content, photo);
}

export function sendVoiceNote(from: Friend, seconds: number) {
	const waveform = Array.from({ length: WAVEFORM_BARS }, (_, bar) =>
		Math.round(15 + 80 * Math.abs(Math.sin(bar * 0.9) * Math.cos(bar * 0.23))),
	);
	const note = { type: "voice", mime: "audio/mp4", durationMs: seconds * 1000, waveform } as const;
	return share(from, from.chatId, randomBytes(2000), note);
}

export function sendDocument(from: Member, chatId: string, name: string) {
	const pdf = { type: "file", mime: "application/pdf", name, text: "" } as const;
	return share(from, chatId, randomBytes(340_000), pdf);
}

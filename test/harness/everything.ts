import { randomBytes } from "node:crypto";
import { CHUNK_BYTES } from "@alcove/protocol/attachments";
import { handOverFile, sendFile } from "@/src/actions/attachments";
import { joinCall, placeCall } from "@/src/actions/calls";
import { hasFile } from "@/src/stores/attachments";
import { currentCall, incomingCall } from "@/src/stores/calls";
import { typists } from "@/src/stores/chats";
import { fakeMedia } from "../fakes/media";
import { eventually } from "./eventually";
import type { Member } from "./member";
import { expectTicks } from "./world";

export const TEXT = "Meet me under the arch";
export const FILE_NAME = "Quarterly figures.pdf";

async function chat(from: Member, to: Member, chatId: string): Promise<void> {
	const sent = await from.say(chatId, TEXT);
	expect(await eventually(() => to.message(sent))).toMatchObject({ body: { text: TEXT } });
	await expectTicks(from, chatId, ["delivered"]);
	to.client.typing.report(chatId, true);
	await eventually(() => expect(from.client.store.get(typists, chatId)).toEqual([to.id]));
}

async function passFile(from: Member, to: Member, chatId: string): Promise<void> {
	const { plainFiles, otherApps } = fakeMedia();
	const content = Buffer.concat([Buffer.from(TEXT), randomBytes(CHUNK_BYTES)]);
	const details = { type: "file", mime: "application/pdf", name: FILE_NAME, text: "" } as const;
	const sent = await sendFile(from.client, plainFiles, chatId, {
		uri: plainFiles.add(content),
		details,
	});
	const arrived = await eventually(async () => {
		const message = await to.message(sent);
		if (hasFile(message) && message.body.presence === "here") return message;
		throw new Error("The file hasn't arrived");
	});
	await handOverFile(to.client, plainFiles, arrived, otherApps.open);
	expect(otherApps.received.map((file) => file.content && content.equals(file.content))).toEqual([
		true,
	]);
}

async function call(from: Member, to: Member, chatId: string): Promise<void> {
	const phases = () => [from, to].map(({ client }) => client.store.value(currentCall)?.phase);
	await placeCall(from.client, chatId, "voice", "off");
	const ringing = await eventually(
		() => to.client.store.value(incomingCall) ?? Promise.reject("No ring"),
	);
	await joinCall(to.client, ringing, "off");
	await eventually(() => expect(phases()).toEqual(["connected", "connected"]));
	from.client.calls.hangUp();
	await eventually(() => expect(phases()).toEqual([undefined, undefined]));
}

/** Text, typing, a file of two chunks and a call, between two contacts who have WebRTC. */
export async function doEverything(from: Member, to: Member, chatId: string): Promise<void> {
	for (const step of [chat, passFile, call]) await step(from, to, chatId);
}

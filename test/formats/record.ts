// Keeps what this version stores, on two phones and a server, for every later version to open.
import assert from "node:assert";
import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { version } from "@/package.json";
import { saveProfile } from "@/src/actions/account";
import { sendFile } from "@/src/actions/attachments";
import { placeCall } from "@/src/actions/calls";
import { setPinned } from "@/src/actions/chat-list";
import { markRead } from "@/src/actions/chats";
import { addAndMessage, lookUp, setNickname } from "@/src/actions/contacts";
import { saveDraft } from "@/src/actions/drafts";
import { createGroup } from "@/src/actions/groups";
import { editMessage, react, sendText } from "@/src/actions/messages";
import { setPrivacy } from "@/src/actions/privacy";
import type { Client } from "@/src/client";
import { addProfile } from "@/src/shell/profile-actions";
import { account } from "@/src/stores/account";
import { fakePlainFiles } from "../fakes/plain-files";
import { startTestServer } from "../harness/server";
import { contentsOf } from "./contents";
import { PIN, type StoredPhone, startPhone } from "./stored-phone";

const MORE_THAN_A_PAGE = 70;

const letMailArrive = (): Promise<void> => sleep(3000);

async function signUp(serverUrl: string, displayName: string): Promise<StoredPhone> {
	const phone = await startPhone(serverUrl);
	phone.cable.mend();
	await addProfile(phone.shell, { serverUrl: phone.cable.url });
	await phone.shell.lock.setPin(PIN);
	await saveProfile(phone.client(), { displayName });
	return phone;
}

function sendNote(client: Client, chat: string, name: string): Promise<unknown> {
	const files = fakePlainFiles();
	const details = { type: "file", mime: "text/plain", name, text: "" } as const;
	return sendFile(client, files, chat, { uri: files.add(Buffer.from(`In ${name}`)), details });
}

/** Returns the id of their direct chat. */
async function talk(ava: Client, ben: Client): Promise<string> {
	const chat = await addAndMessage(ava, await lookUp(ava, ben.store.value(account).secureId));
	await addAndMessage(ben, await lookUp(ben, ava.store.value(account).secureId));
	const question = await sendText(ava, chat, "Lunch at twelve?");
	await letMailArrive();
	await editMessage(ava, question, "Lunch at one? 🥗");
	await react(ben, question, "👍");
	await sendText(ben, chat, "نعم", { replyTo: question.id });
	await sendNote(ben, chat, "menu.txt");
	for (let line = 1; line <= MORE_THAN_A_PAGE; line++) await sendText(ava, chat, `${line}`);
	await markRead(ben, chat);

	const group = ava.newId();
	await createGroup(ava, { id: group, name: "Crew", memberIds: [ben.identity.id] });
	await sendText(ava, group, "Welcome");
	await placeCall(ben, chat, "voice", "off");
	await letMailArrive();
	ben.calls.hangUp();

	await setNickname(ava, ben.identity.id, "Benno");
	await setPinned(ava, group, true);
	await setPrivacy(ava, "contactsOnly", true);
	await saveDraft(ava, chat, "Half a thought");
	await letMailArrive();
	return chat;
}

async function main(): Promise<void> {
	const folder = path.join(__dirname, "releases", version);
	assert(mkdirSync(folder, { recursive: true }), `Version ${version} is recorded already.`);
	const server = await startTestServer();
	const [ava, ben] = await Promise.all([signUp(server.url, "Ava"), signUp(server.url, "Ben")]);
	const chat = await talk(ava.client(), ben.client());

	ava.cable.cut();
	await sendText(ava.client(), chat, "Waiting on the phone");
	await sendNote(ben.client(), chat, "waiting-on-the-server.txt");
	await letMailArrive();

	const phones = [];
	for (const phone of [ava, ben]) {
		phones.push({ contents: await contentsOf(phone.client()), stored: await phone.close() });
	}
	const dump = execFileSync("pg_dump", ["--inserts", "--no-owner", "--no-acl", server.databaseUrl]);
	// Without comments and psql's own commands, so that any client can load it.
	writeFileSync(path.join(folder, "database.sql"), `${dump}`.replace(/^(--.*|\\.*|)\n/gm, ""));
	writeFileSync(path.join(folder, "phones.json"), JSON.stringify(phones));
	cpSync(server.blobDirectory, path.join(folder, "blobs"), { recursive: true });
	await server.stop();
}

void main();

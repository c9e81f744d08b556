import path from "node:path";
import { headlessPorts } from "@/dev/headless/ports";
import { saveProfile } from "@/src/actions/account";
import { createAccount, wipeProfile } from "@/src/actions/enrolment";
import { type Client, createClient } from "@/src/client";
import { hasCode } from "@/src/errors";
import type { ProfilePorts } from "@/src/stores/profile-data";
import { answerChats } from "./answer-chats";
import { fileStorage } from "./file-storage";

async function signIn(ports: ProfilePorts): Promise<Client> {
	await createAccount(ports);
	const client = await createClient(ports);
	try {
		await saveProfile(client, { displayName: "Demo contact" });
		return client;
	} catch (error) {
		await client.close();
		throw error;
	}
}

/** A real client with no screen, so that someone on their own has a person to write to. */
export async function startDemoContact(serverUrl: string, folder: string): Promise<Client> {
	const device = await headlessPorts(serverUrl, (name) =>
		fileStorage(path.join(folder, `${name}.json`)),
	);
	const ports = { ...device, profileId: "demo" };
	const client = await signIn(ports).catch(async (error: unknown) => {
		if (hasCode(error, "offline", "timeout")) throw error;
		// The database was reset, or the saved account no longer opens.
		await wipeProfile(ports);
		return signIn(ports);
	});
	answerChats(client);
	return client;
}

import path from "node:path";
import { headlessPorts } from "@/dev/headless/ports";
import { saveProfile } from "@/src/actions/account";
import { createAccount, wipeProfile } from "@/src/actions/enrolment";
import { type Client, createClient } from "@/src/client";
import { hasCode } from "@/src/errors";
import type { ProfilePorts } from "@/src/stores/profile-data";
import { answerChats } from "./answer-chats";
import { answerGroups } from "./answer-groups";
import { fileStorage } from "./file-storage";

const NAMES = { demo: "Demo contact", colleague: "Demo colleague", friend: "Demo friend" };

async function signIn(ports: ProfilePorts, displayName: string): Promise<Client> {
	await createAccount(ports);
	const client = await createClient(ports);
	try {
		await saveProfile(client, { displayName });
		return client;
	} catch (error) {
		await client.close();
		throw error;
	}
}

async function startDemoContact(
	serverUrl: string,
	folder: string,
	[profileId, displayName]: [string, string],
): Promise<Client> {
	// Not .json, or Metro would take each write for a change to the app.
	const device = await headlessPorts(serverUrl, (name) =>
		fileStorage(path.join(folder, `${name}.store`)),
	);
	const ports = { ...device, profileId };
	const client = await signIn(ports, displayName).catch(async (error: unknown) => {
		if (hasCode(error, "offline", "timeout")) throw error;
		// The database was reset, or the saved account no longer opens.
		await wipeProfile(ports);
		return signIn(ports, displayName);
	});
	answerChats(client);
	return client;
}

/** Real clients with no screen, so that someone on their own can chat and make a group. */
export async function startDemoContacts(serverUrl: string, folder: string): Promise<Client[]> {
	const team = await Promise.all(
		Object.entries(NAMES).map((named) => startDemoContact(serverUrl, folder, named)),
	);
	answerGroups(team);
	return team;
}

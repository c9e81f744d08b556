import { messageNew } from "@alcove/protocol/mailbox";
import { type IncomingMessage, messageNews } from "@alcove/protocol/messages";
import { offeredPrekeys } from "@alcove/protocol/prekeys";
import { sendFile } from "@/src/actions/attachments";
import { queue } from "@/src/stores/outbox";
import { readKeyring } from "@/src/stores/prekeys";
import { sessions, sessionsWith } from "@/src/stores/sessions";
import { fakePlainFiles } from "@/test/fakes/plain-files";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import type { TestServer } from "@/test/harness/server";

export const UNOPENED = "This message couldn’t be opened";

const DAY = 24 * 3_600_000;

export const keyringOf = ({ client }: Member) =>
	client.store.transact((tx) => readKeyring(client, tx));

export const sessionsOf = ({ client }: Member, other: Member) =>
	client.store.transact((tx) => sessionsWith(tx, other.id));

export const loseSessions = ({ client }: Member, other: Member) =>
	client.store.transact((tx) => tx.write(sessions, other.id, undefined));

export const offerOf = ({ client }: Member) => client.rest(offeredPrekeys, {});

export const isStocked = (member: Member) =>
	eventually(async () =>
		expect((await offerOf(member)).oneTimeIds).toHaveLength(member.phone.timing.oneTimePrekeys),
	);

export const hasSentAll = ({ client }: Member) =>
	eventually(() => expect(client.store.ids(queue)).toEqual([]));

/** Until their next restart, these devices take the server's clock to be so many days ahead. */
export function setDay(day: number, ...members: Member[]) {
	for (const { client } of members) client.clock.serverNow = () => Date.now() + day * DAY;
}

/** Says something and waits until the other has it. */
export async function tell(from: Member, to: Member, chat: string, text: string) {
	const sent = await from.say(chat, text);
	await eventually(async () => expect(await to.texts(chat)).toContain(text));
	return sent;
}

/** Every message that reaches this device live from now on, as the server has it. */
export function recordMail({ client }: Member): IncomingMessage[] {
	const recorded: IncomingMessage[] = [];
	client.link.on(messageNew, (entries) =>
		recorded.push(...entries.flatMap((entry) => messageNews.safeParse(entry).data ?? [])),
	);
	return recorded;
}

/** In a chat with nothing but posts, only resends are `system` messages. */
export const resendsIn = (server: TestServer, chat: string) =>
	server.query("select id from messages where conversation_id = $1 and kind = 'system'", [chat]);

export async function sendPlan({ client }: Member, chat: string) {
	const plainFiles = fakePlainFiles();
	const label = { name: "plan.txt", mime: "text/plain" };
	const uri = await plainFiles.write(label, [Uint8Array.of(1, 2, 3)]);
	return sendFile(client, plainFiles, chat, { uri, details: { type: "file", text: "", ...label } });
}

import { messageNew } from "@alcove/protocol/mailbox";
import { type IncomingMessage, messageNews } from "@alcove/protocol/messages";
import { MAX_ONE_TIME_PREKEYS, offeredPrekeys } from "@alcove/protocol/prekeys";
import { queue } from "@/src/stores/outbox";
import { readKeyring } from "@/src/stores/prekeys";
import { sessions, sessionsWith } from "@/src/stores/sessions";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";

export const UNOPENED = "This message couldn't be opened";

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
		expect((await offerOf(member)).oneTimeIds).toHaveLength(MAX_ONE_TIME_PREKEYS),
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

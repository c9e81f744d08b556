import type { MailboxEntry } from "@alcove/protocol/mailbox";
import type { JsonBytes } from "../feature";
import type { Page } from "./pages";

/** A message's fields are checked ids and base64, which JSON.stringify would search for escapes. */
function entryAsJson(entry: MailboxEntry): string {
	if (entry.type !== "message") return JSON.stringify(entry);
	return (
		`{"position":${entry.position},"tag":${entry.tag},"type":"message",` +
		`"messageId":"${entry.messageId}","conversationId":"${entry.conversationId}",` +
		`"senderId":"${entry.senderId}","senderKey":"${entry.senderKey}","stamp":${entry.stamp},` +
		`"kind":"${entry.kind}","nonce":"${entry.nonce}",` +
		`"ciphertext":"${entry.ciphertext}","envelope":"${entry.envelope}"}`
	);
}

export function entriesAsJson(entries: MailboxEntry[]): string {
	return `[${entries.map(entryAsJson).join()}]`;
}

export function pageAsJson({ entries, ...rest }: Page): JsonBytes {
	return Buffer.from(`{"entries":${entriesAsJson(entries)},${JSON.stringify(rest).slice(1, -1)}}`);
}

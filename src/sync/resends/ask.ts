import { MAX_IDS_PER_REQUEST, resendRequest } from "@alcove/protocol/resends";
import type { Peer } from "../../crypto/identity";
import { boxRequest } from "../../crypto/resend";
import { savedTable, shelf } from "../../stores/engine/definitions";
import type { Transaction } from "../../stores/engine/transaction";
import { messageKey } from "../../stores/messages";
import { awaitedMessages, type MessageSource } from "../../stores/resends";
import { distinct, inChunks } from "../../support/lists";
import type { SyncContext } from "../context";
import { alignPrekeys } from "../prekeys/publish";

const MOST_REMEMBERED = 500;

interface OwedRequest {
	id: string;
	conversationId: string;
	author: Peer;
	messageIds: string[];
}

/** Requests that the server hasn't taken yet. */
const owedRequests = savedTable<OwedRequest>("owedResendRequests");

/** The keys of the latest awaited messages, in case a restored server has lost their requests. */
const latelyAsked = shelf<string[]>("lately-asked");

export async function oweRequest(
	tx: Transaction,
	{ origin, senderKey }: MessageSource,
): Promise<void> {
	const { conversationId, authorId } = origin;
	const id = `${conversationId}/${authorId}/${senderKey}`;
	const messageIds = distinct([...(tx.get(owedRequests, id)?.messageIds ?? []), origin.id]);
	const author = { id: authorId, publicKey: senderKey };
	tx.put(owedRequests, id, { id, conversationId, author, messageIds });
	const asked = distinct([...((await tx.read(latelyAsked, "")) ?? []), messageKey(origin)]);
	tx.write(latelyAsked, "", asked.slice(-MOST_REMEMBERED));
}

export async function oweRequestsAgain(tx: Transaction): Promise<void> {
	const keys = (await tx.read(latelyAsked, "")) ?? [];
	for (const awaited of await tx.readMany(awaitedMessages, keys)) {
		if (awaited) await oweRequest(tx, awaited);
	}
}

/** Must succeed before delivery is confirmed, since authors erase their copies on hearing of that. */
export async function askForResends(context: SyncContext): Promise<void> {
	const { store, link } = context;
	const owed = store.all(owedRequests);
	// The authors are about to claim a prekey, and a useless one may be why they have to.
	if (owed.length > 0) await alignPrekeys(context);
	for (const { id, conversationId, author, messageIds } of owed) {
		for (const chunk of inChunks(messageIds, MAX_IDS_PER_REQUEST)) {
			const box = boxRequest(context, author, conversationId, chunk);
			await link.request(resendRequest, { conversationId, authorId: author.id, box });
			await store.transact((tx) => {
				const left = tx.get(owedRequests, id)?.messageIds.filter((each) => !chunk.includes(each));
				if (left?.length) tx.patch(owedRequests, id, { messageIds: left });
				else tx.put(owedRequests, id, undefined);
			});
		}
	}
}

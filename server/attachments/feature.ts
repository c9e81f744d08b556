import {
	getAttachment,
	openUpload,
	putChunk,
	releaseAttachment,
} from "@alcove/protocol/attachments";
import type { SealedMessage } from "@alcove/protocol/messages";
import type { Transaction } from "../db/transaction";
import { type Feature, route, type Verdict } from "../feature";
import { Refusal } from "../refusal";
import { readAttachment } from "./download";
import { condemnExpired, eraseAccount, eraseDue, eraseGroup, release } from "./erasure";
import { attachmentFor, attachToMessage, condemnByMessage, lockFinishedUpload } from "./queries";
import { startUpload, storeChunk } from "./upload";

async function checkSend(
	transaction: Transaction,
	senderId: string,
	{ id, conversationId, attachmentId, retracts, envelopes }: SealedMessage,
): Promise<Verdict> {
	if (attachmentId && !(await transaction.lookUp(lockFinishedUpload, attachmentId, senderId))) {
		return { refusal: new Refusal("upload_incomplete") };
	}
	return {
		onAccept(commit, services) {
			if (retracts) {
				transaction.defer(condemnByMessage, retracts, senderId);
				commit.afterwards(async () => void (await eraseDue(services, { message_id: retracts })));
			}
			if (!attachmentId) return;
			const recipientIds = envelopes.map(({ recipientId }) => recipientId);
			transaction.defer(attachToMessage, attachmentId, id, conversationId, recipientIds.join());
		},
	};
}

export const attachments: Feature = {
	routes: [
		route(openUpload, async (services, { userId, body: { id, sizeBytes } }) => ({
			id,
			uploadPath: `/attachments/${id}/chunks`,
			missingChunks: await startUpload(services, userId, id, sizeBytes),
		})),
		route(putChunk, async (services, { userId, params, raw }) => {
			await storeChunk(services, userId, params, raw);
			return {};
		}),
		route(getAttachment, async ({ database, blobs }, { userId, params, raw }) =>
			readAttachment(blobs, await attachmentFor(database, params.id, userId), raw.headers.range),
		),
		route(releaseAttachment, async (services, { userId, params }) => {
			await release(services, userId, params.id);
			return {};
		}),
	],
	checkSend,
	eraseAccount,
	eraseGroup,
	async sweep(services) {
		await condemnExpired(services);
		await eraseDue(services);
	},
};

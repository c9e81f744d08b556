import { openUpload } from "@alcove/protocol/attachments";
import { sealedSize } from "../crypto/file";
import { AppError, hasCode } from "../errors";
import { parcels, queue } from "../stores/outbox";
import { giveUp } from "../sync/outbox/outcomes";
import type { Direction } from "./context";
import { moveChunks } from "./move-chunks";

export const upload: Direction = {
	async move(context, transfer, stop) {
		const { rest, chunkApi, files } = context;
		const body = { id: transfer.file.id, sizeBytes: sealedSize(transfer.file.size) };
		const { uploadPath, missingChunks } = await rest(openUpload, { body });
		await moveChunks(context, transfer, missingChunks, stop, (index, watch) =>
			chunkApi.put(
				`${uploadPath}/${index}`,
				(request) => files.upload(transfer, index, request),
				watch,
			),
		).catch((error: unknown) => {
			// The server swept it meanwhile. The next try starts it afresh.
			throw hasCode(error, "not_found") ? new AppError("upload_incomplete") : error;
		});
	},
	async succeed(tx, { id, conversationId, stamp }) {
		// An earlier try may have been acknowledged meanwhile.
		if (!(await tx.read(parcels, id))) return;
		// Under the stamp that it already has, so that its bubble stays where it is.
		tx.put(queue, id, { id, conversationId, stamp });
	},
	giveUp,
};

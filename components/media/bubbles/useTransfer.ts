import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useRow } from "@/hooks/useRow";
import { fetchFile, stopFetching } from "@/src/actions/attachments";
import { deleteForMe } from "@/src/actions/messages";
import { AppError } from "@/src/errors";
import type { FileMessage } from "@/src/stores/attachments";
import { messageKey } from "@/src/stores/messages";
import { transferProgress, transfers } from "@/src/stores/transfers";
import type { Control } from "./round-control";

interface TransferView {
	/** Undefined once the file is here and no longer moving. */
	control?: Control;
	/** Why the file isn't here. */
	problem?: string;
}

export function useTransfer(message: FileMessage): TransferView {
	const client = useClient();
	const transfer = useRow(transfers, messageKey(message));
	const percent = useRow(transferProgress, messageKey(message)) ?? 0;
	const { run } = useAction((act: typeof fetchFile) => act(client, message));
	const { presence } = message.body;

	if (transfer?.direction === "up") {
		return {
			control: { label: "Cancel upload", icon: "close", percent, onPress: () => run(deleteForMe) },
		};
	}
	if (presence === "here") return {};
	if (presence === "fetching") {
		return {
			control: {
				label: "Cancel download",
				icon: "close",
				percent,
				onPress: () => run(stopFetching),
			},
		};
	}
	return {
		control: { label: "Download", icon: "arrow-down", onPress: () => run(fetchFile) },
		problem: presence === "unfetched" ? undefined : new AppError(presence).message,
	};
}

import { useClient } from "@/contexts/client";
import { useDevice } from "@/contexts/device";
import { useAction } from "@/hooks/useAction";
import type { Attempt } from "@/hooks/useAttempt";
import { handOverFile } from "@/src/actions/attachments";
import type { HandOver } from "@/src/ports/media";
import type { FileMessage } from "@/src/stores/attachments";

export function useHandOver(message: FileMessage): Attempt<[give: HandOver]> {
	const client = useClient();
	const { plainFiles } = useDevice();
	return useAction((give: HandOver) => handOverFile(client, plainFiles, message, give));
}

import { useEffect, useEffectEvent, useState } from "react";
import { useClient } from "@/contexts/client";
import { photoUriOf } from "@/src/actions/attachments";
import type { FileMessage } from "@/src/stores/attachments";

/** Undefined until the photo is here and unsealed. */
export function usePhotoUri(message: FileMessage): string | undefined {
	const client = useClient();
	const [opened, setOpened] = useState<{ digest: string; uri: string }>();
	const wanted = message.body.presence === "here" ? message.body.file.digest : undefined;
	// A tick or a reaction makes a new message, but is no reason to unseal its photo again.
	const open = useEffectEvent((digest: string) => {
		const opening = photoUriOf(client, message).then((uri) => setOpened({ digest, uri }));
		client.tasks.detach("opening a photo", opening);
	});

	useEffect(() => {
		if (wanted) open(wanted);
	}, [wanted]);

	return opened?.digest === wanted ? opened?.uri : undefined;
}

import { useEffect } from "react";
import { useClient } from "@/contexts/client";
import { loadAvatar } from "@/src/actions/avatars";
import { avatarUris } from "@/src/stores/avatars";
import { useIsOnline } from "./useIsOnline";
import { useRow } from "./useRow";

export function useAvatarUri(key: string | null | undefined): string | undefined {
	const client = useClient();
	const isOnline = useIsOnline();
	// Reconnecting is a reason to try again.
	useEffect(() => {
		if (key) client.tasks.detach("loading an avatar", loadAvatar(client, key));
	}, [client, key, isOnline]);
	return useRow(avatarUris, key);
}

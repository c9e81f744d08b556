import { useMemo } from "react";
import { useClient } from "@/contexts/client";
import { useDevice } from "@/contexts/device";
import type { Desk } from "@/src/actions/tray";

export function useDesk(conversationId: string): Desk {
	const context = useClient();
	const device = useDevice();
	return useMemo(() => ({ context, device, conversationId }), [context, device, conversationId]);
}

import type { CallKind } from "@alcove/protocol/calls";
import type { ReactElement, ReactNode } from "react";
import { PermissionDialog } from "@/components/media/permission-dialog";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { joinCall, placeCall } from "@/src/actions/calls";
import type { IncomingCall } from "@/src/stores/calls";
import { useCallPermissions } from "./useCallPermissions";

/** A chat to ring, unless `joins` names its call that is under way. */
type Target = { conversationId: string; kind: CallKind; joins?: IncomingCall };

/** Gives its children the way to start a call, and shows why if one can't start. */
export function CallStarter({
	children,
}: {
	children: (start: (target: Target) => void) => ReactNode;
}): ReactElement {
	const client = useClient();
	const { whenAllowed, microphone } = useCallPermissions();
	const { run } = useAction(({ conversationId, kind, joins }: Target) =>
		whenAllowed(kind === "video", (camera) =>
			joins ? joinCall(client, joins, camera) : placeCall(client, conversationId, kind, camera),
		),
	);
	return (
		<>
			{children(run)}
			{microphone.isRefused && <PermissionDialog kind="microphone" onClose={microphone.dismiss} />}
		</>
	);
}

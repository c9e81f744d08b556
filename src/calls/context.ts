import type { ClientPorts } from "../ports/device";
import type { Stream } from "../ports/webrtc";
import { type CurrentCall, currentCall } from "../stores/calls";
import type { SyncContext } from "../sync/context";
import type { Board } from "./board";

export type CallPorts = Pick<ClientPorts, "webrtc" | "network">;

export interface CallContext extends SyncContext, CallPorts {
	board: Board;
	/** A store can't hold a stream, so it holds a `videoId`, which is looked up here. */
	videos: Map<string, Stream>;
}

export function updateCall({ store }: SyncContext, fields: Partial<CurrentCall>): void {
	const call = store.value(currentCall);
	if (call) store.set(currentCall, { ...call, ...fields });
}

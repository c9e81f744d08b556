import type { ServerEvent } from "@alcove/protocol/contract";
import { type DefaultEventsMap, Server } from "socket.io";
import type { z } from "zod";

// The largest send, a full ciphertext with 49 full envelopes, takes about 220 KiB.
const MAX_FRAME_BYTES = 512 * 1024;

/** Every socket is in the room named by its user's id. */
export class Sockets {
	readonly io = new Server<DefaultEventsMap, DefaultEventsMap, never, { userId: string }>({
		transports: ["websocket"],
		serveClient: false,
		maxHttpBufferSize: MAX_FRAME_BYTES,
	});

	emit<E extends ServerEvent>(userIds: string[], event: E, payload: z.output<E["payload"]>): void {
		// Socket.IO takes an empty list of rooms to mean everyone.
		if (userIds.length > 0) this.io.to(userIds).emit<string>(event.name, payload);
	}

	/** On any node. */
	async isConnected(userId: string): Promise<boolean> {
		return (await this.io.in(userId).fetchSockets()).length > 0;
	}

	disconnect(userId: string): void {
		this.io.in(userId).disconnectSockets(true);
	}
}

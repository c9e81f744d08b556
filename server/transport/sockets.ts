import type { ServerEvent } from "@alcove/protocol/contract";
import { createAdapter } from "@socket.io/redis-adapter";
import { type DefaultEventsMap, Server, type Socket } from "socket.io";
import type { z } from "zod";
import type { SharedRedis } from "../redis";
import { parser } from "./parser";

// The largest send, a full ciphertext with 49 full envelopes, takes about 220 KiB.
const MAX_FRAME_BYTES = 512 * 1024;
const HANDSHAKE_TIMEOUT_MS = 15_000;

// No event has binary parts, and the adapter's own MessagePack is slow on long strings.
const AS_JSON = {
	encode: JSON.stringify,
	decode: (bytes: Buffer): unknown => JSON.parse(bytes.toString()),
};

interface SocketData {
	userId: string;
}

export type UserSocket = Socket<DefaultEventsMap, DefaultEventsMap, never, SocketData>;

/** Every socket is in the room named by its user's id. With Redis, rooms span all nodes. */
export class Sockets {
	readonly io: Server<DefaultEventsMap, DefaultEventsMap, never, SocketData>;

	constructor(redis: SharedRedis | undefined) {
		this.io = new Server({
			transports: ["websocket"],
			serveClient: false,
			parser,
			maxHttpBufferSize: MAX_FRAME_BYTES,
			connectTimeout: HANDSHAKE_TIMEOUT_MS,
			adapter:
				redis &&
				createAdapter(redis.commands, redis.subscriber, { key: "alcove", parser: AS_JSON }),
		});
	}

	/** On this node, oldest first. */
	heldBy(userId: string): UserSocket[] {
		const { adapter, sockets } = this.io.sockets;
		return [...(adapter.rooms.get(userId) ?? [])].flatMap((id) => sockets.get(id) ?? []);
	}

	emit<E extends ServerEvent>(userIds: string[], event: E, payload: z.output<E["payload"]>): void {
		this.emitJson(userIds, event, JSON.stringify(payload));
	}

	emitJson(userIds: string[], event: ServerEvent, payload: string): void {
		// Socket.IO takes an empty list of rooms to mean everyone.
		if (userIds.length > 0) this.io.to(userIds).emit<string>(event.name, payload);
	}

	disconnect(userId: string): void {
		this.io.in(userId).disconnectSockets(true);
	}
}

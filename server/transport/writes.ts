import type { Socket } from "node:net";
import type { Services } from "../feature";
import type { UserSocket } from "./sockets";

type Connection = UserSocket["conn"];

/**
 * Sends the packets that waited together in one write, and closes a connection whose reader has
 * fallen too far behind. Its mail waits in the mailbox.
 */
export function manageWrites({ sockets, limits }: Services): void {
	const { engine } = sockets.io;
	const lines = new WeakMap<Connection, { tcp: Socket; unsentBytes: number }>();

	function count(this: Connection, { data }: { data?: string }): void {
		const line = lines.get(this);
		if (!line) return;
		if (line.unsentBytes > limits.most("unsentBytes")) line.tcp.destroy();
		line.unsentBytes += data?.length ?? 0;
	}

	engine.on("connection", (connection: Connection) => {
		lines.set(connection, { tcp: connection.request.socket, unsentBytes: 0 });
		connection.on("packetCreate", count);
		// Socket.IO would otherwise keep the HTTP request for as long as the connection lasts.
		Object.assign(connection, { request: null });
	});
	engine.on("flush", (connection: Connection) => {
		const line = lines.get(connection);
		if (line) line.unsentBytes = 0;
		line?.tcp.cork();
	});
	engine.on("drain", (connection: Connection) => lines.get(connection)?.tcp.uncork());
}

import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

type Direction = "up" | "down";

/** One device's way to the server, which a test can break. */
export interface Cable {
	url: string;
	/** Drops every connection and refuses new ones. */
	cut(): void;
	/** Keeps the connections but holds back their bytes, by default both ways. */
	stall(...directions: Direction[]): void;
	/** Ends a cut or a stall. Bytes that were held back go through. */
	mend(): void;
	close(): Promise<void>;
}

export async function layCable(serverUrl: string): Promise<Cable> {
	const { hostname, port } = new URL(serverUrl);
	const sockets = new Set<Socket>();
	const held: (() => void)[] = [];
	let stalled: Direction[] = [];
	let isCut = false;

	function carry(from: Socket, to: Socket, direction: Direction): void {
		sockets.add(from);
		from.on("data", (bytes) => {
			if (stalled.includes(direction)) held.push(() => to.write(bytes));
			else to.write(bytes);
		});
		from.on("error", () => to.destroy());
		from.on("close", () => {
			sockets.delete(from);
			to.end();
		});
	}

	const listener = createServer({ noDelay: true }, (device) => {
		if (isCut) return void device.destroy();
		const server = connect({ host: hostname, port: Number(port), noDelay: true });
		carry(device, server, "up");
		carry(server, device, "down");
	});
	await once(listener.listen(0, "127.0.0.1"), "listening");

	function cut(): void {
		isCut = true;
		held.length = 0;
		for (const socket of sockets) socket.destroy();
	}

	return {
		url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
		cut,
		stall(...directions) {
			stalled = directions.length > 0 ? directions : ["up", "down"];
		},
		mend() {
			isCut = false;
			stalled = [];
			for (const write of held.splice(0)) write();
		},
		async close() {
			cut();
			await once(listener.close(), "close");
		},
	};
}

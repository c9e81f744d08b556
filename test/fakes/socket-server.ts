import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { REFUSALS, type RefusalCode } from "@alcove/protocol/errors";
import { timeToStamp } from "@alcove/protocol/fields";
import { heartbeat, mailSince, type PlacedEntry } from "@alcove/protocol/mailbox";
import { messageSend, type SealedMessage } from "@alcove/protocol/messages";
import { Server } from "socket.io";

interface Send {
	message: SealedMessage;
	acknowledge(): void;
	refuse(code: RefusalCode): void;
	answer(ack: unknown): void;
}

/** A socket server that does only what a test tells it to, for faults the real one doesn't have. */
export interface FakeSocketServer {
	url: string;
	sends: Send[];
	/** Decides what becomes of each send. By default its acknowledgement is lost. */
	onSend(send: Send): void;
	/** What `GET /messages` and the heartbeat report. */
	mailbox: PlacedEntry[];
	emit(event: string, payload: unknown): void;
	stop(): Promise<void>;
}

export async function startFakeSocketServer(): Promise<FakeSocketServer> {
	let stamp = timeToStamp(Date.now());
	const generation = crypto.randomUUID();
	const http = createServer((request, response) => {
		const [status, body] = request.url?.startsWith(mailSince.path)
			? [200, { entries: fake.mailbox, hasMore: false }]
			: [404, { error: { code: "not_found", message: "" } }];
		response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
	});
	const sockets = new Server(http, { transports: ["websocket"], serveClient: false });
	sockets.on("connection", (socket) => {
		socket.on(heartbeat.name, (_, answer) =>
			answer({ reply: { position: fake.mailbox.length, now: Date.now(), generation } }),
		);
		socket.on(messageSend.name, (message, answer) => {
			const send: Send = {
				message,
				answer,
				acknowledge: () => answer({ reply: { stamp: ++stamp } }),
				refuse: (code) => answer({ error: { code, message: REFUSALS[code].message } }),
			};
			fake.sends.push(send);
			fake.onSend(send);
		});
	});
	await once(http.listen(0, "127.0.0.1"), "listening");

	const fake: FakeSocketServer = {
		url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
		sends: [],
		onSend() {},
		mailbox: [],
		emit: (event, payload) => sockets.emit(event, payload),
		stop: () => sockets.close(),
	};
	return fake;
}

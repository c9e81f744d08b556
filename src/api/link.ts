import type { ClientEvent, ServerEvent } from "@alcove/protocol/contract";
import { WIRE_VERSION } from "@alcove/protocol/version";
import { io } from "socket.io-client";
import type { z } from "zod";
import { AppError } from "../errors";
import type { Logger } from "../logger";
import type { Unsubscribe } from "../ports/system";
import { createSignal, type Subscribe } from "../support/signal";
import { type Timing, withTimeout } from "../support/timing";
import { checkAnswer, errorFromRefusal } from "./answers";
import type { Credentials } from "./rest";

type Request = <E extends ClientEvent>(
	event: E,
	payload: z.input<E["payload"]>,
) => Promise<z.output<E["reply"]>>;

/** The socket to the server. It reconnects with backoff, unless the server itself sent it away. */
export interface Link {
	isUp(): boolean;
	onUp: Subscribe;
	/** Carries the server's reason if the link is going to stay down. */
	onDown: Subscribe<AppError | undefined>;
	/** Rejects with "offline" rather than queueing, and with "timeout" if no reply comes. */
	request: Request;
	/** As `request`, but waits for as long as the link stays up. */
	requestPatiently: Request;
	on<E extends ServerEvent>(
		event: E,
		listener: (payload: z.output<E["payload"]>) => void,
	): Unsubscribe;
	/** Drops whatever connection there is and dials now. */
	dial(): void;
	close(): void;
}

interface LinkOptions {
	serverUrl: string;
	credentials: Credentials;
	/** The server's generation, as this device last knew it. */
	generation(): string | null;
	timing: Timing;
	log: Logger;
}

export function createLink({ serverUrl, credentials, generation, timing, log }: LinkOptions): Link {
	const up = createSignal();
	const down = createSignal<AppError | undefined>();
	let offeredToken = "";
	let isClosed = false;

	const socket = io(serverUrl, {
		transports: ["websocket"],
		autoConnect: false,
		forceNew: true,
		timeout: timing.timeout,
		reconnectionDelay: timing.firstRetry,
		reconnectionDelayMax: timing.longestRetry,
		auth(provide) {
			offeredToken = credentials.token();
			provide({ token: offeredToken, version: WIRE_VERSION, generation: generation() });
		},
	});
	socket.on("connect", up.emit);
	socket.on("disconnect", (reason) =>
		down.emit(reason === "io server disconnect" ? new AppError("offline") : undefined),
	);
	socket.on("connect_error", (error) => {
		const refusal = socket.active ? undefined : errorFromRefusal("data" in error && error.data);
		if (refusal?.code === "unauthorized") credentials.onRefused(offeredToken);
		down.emit(refusal);
	});

	const acknowledgement = (name: string, payload: unknown): Promise<unknown> =>
		new Promise((resolve, reject) => {
			const stopWatching = down.subscribe(() => {
				stopWatching();
				reject(new AppError("offline"));
			});
			socket.emit(name, payload, (ack: unknown) => {
				stopWatching();
				resolve(ack);
			});
		});

	const requestPatiently: Request = async <E extends ClientEvent>(event: E, payload: unknown) => {
		if (!socket.connected) throw new AppError("offline");
		const ack = await acknowledgement(event.name, payload);
		if (typeof ack !== "object" || !ack || !("reply" in ack)) throw errorFromRefusal(ack);
		return checkAnswer<E["reply"]>(event.reply, ack.reply);
	};

	return {
		isUp: () => socket.connected,
		onUp: up.subscribe,
		onDown: down.subscribe,
		request: (event, payload) => withTimeout(requestPatiently(event, payload), timing.timeout),
		requestPatiently,
		on<E extends ServerEvent>(event: E, listener: (payload: z.output<E["payload"]>) => void) {
			const name: string = event.name;
			const receive = (payload: unknown): void => {
				try {
					listener(checkAnswer<E["payload"]>(event.payload, payload));
				} catch (error) {
					log.warn(`${name} was ignored`, error);
				}
			};
			socket.on(name, receive);
			return () => void socket.off(name, receive);
		},
		dial() {
			if (!isClosed) socket.disconnect().connect();
		},
		close() {
			isClosed = true;
			socket.disconnect();
		},
	};
}

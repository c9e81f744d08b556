import { handshake } from "@alcove/protocol/accounts";
import type { Ack } from "@alcove/protocol/contract";
import { authenticate } from "../accounts/sessions";
import type { EventRoute, Services } from "../feature";
import { Refusal } from "../refusal";
import { asRefusal, checked, checkVersion } from "./checks";

export function serveEvents(services: Services): void {
	const { sockets, database, limits, log, features } = services;
	const routes = new Map<unknown, EventRoute>(
		features.flatMap(({ events = [] }) =>
			events.map((route) => [route.event.name, route] as const),
		),
	);

	async function answer(userId: string, name: unknown, payload: unknown): Promise<Ack<unknown>> {
		const route = routes.get(name);
		if (!route) return new Refusal("not_found", "There is no such event.").body;
		try {
			await limits.spend(route.rate, userId);
			return { reply: await route.answer(services, userId, payload) };
		} catch (error) {
			return asRefusal(error, log, route.event.name).body;
		}
	}

	function tellFeatures(hook: "onConnect" | "onDisconnect", userId: string): void {
		for (const feature of features) {
			feature[hook]?.(services, userId).catch((error) => asRefusal(error, log, hook));
		}
	}

	// Socket.IO would otherwise keep each connection's HTTP request for as long as it lasts.
	sockets.io.engine.on("connection", (connection: { request: unknown }) => {
		connection.request = null;
	});

	sockets.io.use(async (socket, next) => {
		try {
			checkVersion(socket.handshake.auth.version);
			const { token } = checked(handshake.partial(), socket.handshake.auth);
			socket.data.userId = await authenticate(database, token);
			await limits.spend("connections", socket.data.userId);
			next();
		} catch (error) {
			const { code, body } = asRefusal(error, log, "handshake");
			next(Object.assign(new Error(code), { data: body }));
		}
	});

	sockets.io.on("connection", (socket) => {
		const { userId } = socket.data;
		socket.join(userId);
		socket.onAny(async (name: unknown, ...args: unknown[]) => {
			const acknowledge = args.at(-1);
			const ack = await answer(userId, name, args[0]);
			if (typeof acknowledge === "function") acknowledge(ack);
		});
		socket.on("disconnect", (reason) => {
			if (reason !== "server shutting down") tellFeatures("onDisconnect", userId);
		});
		tellFeatures("onConnect", userId);
	});
}

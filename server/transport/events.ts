import type { Ack } from "@alcove/protocol/contract";
import type { EventRoute, Services } from "../feature";
import type { Activity } from "../operations/activity";
import { Refusal } from "../refusal";
import { asRefusal } from "./checks";
import { guardConnections } from "./connections";

export function serveEvents(services: Services, activity: Activity): void {
	const { sockets, limits, log, features } = services;
	const routes = new Map<unknown, EventRoute>(
		features.flatMap(({ events = [] }) =>
			events.map((route) => [route.event.name, route] as const),
		),
	);

	async function answer(userId: string, name: unknown, args: unknown[]): Promise<void> {
		// No answer comes before the socket closes, so the client counts it as time offline.
		if (activity.isWindingDown) return;
		const callback = args.at(-1);
		const acknowledge = (ack: Ack<unknown>): void =>
			typeof callback === "function" && callback(ack);
		const route = routes.get(name);
		if (!route) return acknowledge(new Refusal("not_found", "There is no such event.").body);

		const end = activity.begin(route.event.name);
		let release: (() => void) | undefined;
		try {
			release = limits.occupy(userId);
			await limits.spend(route.rate, userId);
			acknowledge({ reply: await route.answer(services, userId, args[0]) });
			end("ok");
		} catch (error) {
			const { code, body } = asRefusal(error, log, route.event.name);
			acknowledge(body);
			end(code);
			// An operator's command can't reach this process's sockets without Redis.
			if (code === "unauthorized") sockets.disconnect(userId);
		}
		release?.();
	}

	guardConnections(services);
	sockets.io.on("connection", (socket) => {
		socket.onAny((name: unknown, ...args: unknown[]) => answer(socket.data.userId, name, args));
	});
}

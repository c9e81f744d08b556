import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import { upholdDeletions } from "./accounts/deletion";
import { createLog } from "./log";
import { Activity } from "./operations/activity";
import { serveMetrics } from "./operations/metrics";
import { keepSweeping, sweep } from "./retention/sweeper";
import { openServices } from "./services";
import { blame, type Settings } from "./settings";
import { serveEvents } from "./transport/events";
import { createHttpApp } from "./transport/http";

const FINISH_WITHIN_MS = 5000;
const CLOSE_WITHIN_MS = 1000;

export interface RunningServer {
	url: string;
	/** Runs the periodic sweep now. */
	sweep(): Promise<void>;
	/** Takes no new work, answers what it has taken, then closes. */
	stop(): Promise<void>;
}

function within(milliseconds: number, work: Promise<void>): Promise<void> {
	return Promise.race([work, sleep(milliseconds, undefined, { ref: false })]);
}

export async function startServer(
	settings: Settings,
	log: Logger = createLog(),
): Promise<RunningServer> {
	const services = await openServices(settings, log);
	const { sockets, features } = services;
	const activity = new Activity();
	const app = createHttpApp(services, activity);
	sockets.io.attach(app.server);
	serveEvents(services, activity);
	const stops = [
		keepSweeping(services),
		...features.flatMap(({ start }) => start?.(services) ?? []),
	];

	async function stop(): Promise<void> {
		app.server.close();
		await within(FINISH_WITHIN_MS, activity.windDown());
		await Promise.all(stops.map((stopOne) => stopOne()));
		// Closing Socket.IO waits for the HTTP server too, which a silent peer could hold open.
		await within(CLOSE_WITHIN_MS, sockets.io.close());
		app.server.closeAllConnections();
		await services.close();
	}

	try {
		await upholdDeletions(services);
		const { host, port, metrics } = settings;
		if (metrics)
			stops.push(await serveMetrics(services, activity, metrics).catch(blame("METRICS_PORT")));
		// A restart brings every device back at once.
		const url = await app.listen({ host, port, backlog: 16_384 }).catch(blame("PORT at HOST"));
		return { url, sweep: () => sweep(services), stop };
	} catch (error) {
		await stop();
		throw error;
	}
}

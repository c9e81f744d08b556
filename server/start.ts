import type { Logger } from "pino";
import { openBlobDirectory } from "./blobs/directory";
import { Database } from "./db/database";
import { migrate } from "./db/migrate";
import type { Services } from "./feature";
import { FEATURES } from "./features";
import { Limits } from "./limits/limits";
import { createLog } from "./log";
import { PostOffice } from "./mailbox/post-office";
import { keepSweeping, sweep } from "./retention/sweeper";
import type { Settings } from "./settings";
import { serveEvents } from "./transport/events";
import { createHttpApp } from "./transport/http";
import { Sockets } from "./transport/sockets";

const STOP_GRACE_MS = 1000;

export interface RunningServer {
	url: string;
	/** Runs the periodic sweep now. */
	sweep(): Promise<void>;
	stop(): Promise<void>;
}

/** Brings the database up to date, then listens. */
export async function startServer(
	settings: Settings,
	log: Logger = createLog(),
): Promise<RunningServer> {
	const blobs = await openBlobDirectory(settings.blobDirectory);
	const database = new Database(settings.databaseUrl, log);
	const sockets = new Sockets();
	const mail = new PostOffice(database, sockets, log);
	const limits = new Limits(settings.limits);
	const services: Services = {
		database,
		mail,
		blobs,
		sockets,
		limits,
		settings,
		log,
		features: FEATURES,
	};

	const app = createHttpApp(services, settings.allowedOrigins);
	sockets.io.attach(app.server);
	serveEvents(services);

	const stops: (() => Promise<void> | void)[] = [];

	async function stop(): Promise<void> {
		await Promise.all(stops.map((stopOne) => stopOne()));
		// Closing Socket.IO closes the HTTP server too, which a silent peer could hold open.
		await new Promise((resolve) => {
			setTimeout(resolve, STOP_GRACE_MS).unref();
			sockets.io.close().then(resolve);
		});
		app.server.closeAllConnections();
		await database.close();
	}

	try {
		await migrate(database.db);
		stops.push(keepSweeping(services), ...FEATURES.flatMap(({ start }) => start?.(services) ?? []));
		const url = await app.listen({ host: settings.host, port: settings.port });
		return { url, sweep: () => sweep(services), stop };
	} catch (error) {
		await stop();
		throw error;
	}
}

import fastify from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Services } from "../feature";
import type { Activity } from "./activity";

/** Serves `/metrics` on a port of its own, and returns its stop. No label holds what a client wrote. */
export async function serveMetrics(
	{ sockets, database }: Services,
	activity: Activity,
	address: { host: string; port: number },
): Promise<() => Promise<void>> {
	const register = new Registry();
	const registers = [register];
	collectDefaultMetrics({ register });

	const durations = new Histogram({
		name: "alcove_request_duration_seconds",
		help: "How long calls and events took to answer.",
		labelNames: ["name", "outcome"],
		buckets: [0.002, 0.01, 0.05, 0.25, 1, 5],
		registers,
	});
	activity.observer = (name, outcome, ms) => durations.observe({ name, outcome }, ms / 1000);

	function gauge(name: string, help: string, read: () => number): void {
		const metric: Gauge = new Gauge({ name, help, registers, collect: () => metric.set(read()) });
	}
	gauge("alcove_sockets", "Open sockets.", () => sockets.io.engine.clientsCount);
	gauge("alcove_requests_under_way", "Calls and events not yet answered.", () => activity.underWay);
	gauge("alcove_database_waiting", "Queries waiting for a connection.", () => database.queued);

	const app = fastify({ forceCloseConnections: true });
	app.get("/metrics", async (_, reply) =>
		reply.type(register.contentType).send(await register.metrics()),
	);
	await app.listen(address);
	return () => app.close();
}

import { sql } from "kysely";
import type { Services } from "../feature";

const SWEEP_INTERVAL_MS = 60_000;

/** Runs every feature's sweep, unless another node is doing so. One that fails stops no other. */
export function sweep(services: Services, stopping = new AbortController().signal): Promise<void> {
	const { database, features, log } = services;
	// The lock belongs to the connection, so a node that dies lets go of it.
	return database.db.connection().execute(async (connection) => {
		const { rows } = await sql<{ isOurs: boolean }>`
			select pg_try_advisory_lock(hashtext('sweep')) as "isOurs"`.execute(connection);
		if (!rows[0]?.isOurs) return;
		for (const feature of features) {
			await feature
				.sweep?.(services, stopping)
				.catch((error) => log.error({ error, during: "sweep" }, "failed"));
		}
		await sql`select pg_advisory_unlock(hashtext('sweep'))`.execute(connection);
	});
}

/** Returns the function that stops it. */
export function keepSweeping(services: Services): () => Promise<void> {
	const stopping = new AbortController();
	let running: Promise<void> | undefined;
	const timer = setInterval(() => {
		running ??= sweep(services, stopping.signal)
			.catch((error) => services.log.error({ error, during: "sweep" }, "failed"))
			.finally(() => {
				running = undefined;
			});
	}, SWEEP_INTERVAL_MS);
	return async () => {
		clearInterval(timer);
		stopping.abort();
		await running;
	};
}

import { setTimeout as sleep } from "node:timers/promises";
import type { Services } from "../feature";
import { changeCall } from "./changes";
import { overdueCallIds, renewLeases } from "./queries";
import { expire } from "./rules";

const CHECK_EVERY_MS = 500;

/** Deadlines are rows, which every node checks, so none is lost with a process. Returns its stop. */
export function watchDeadlines(services: Services): () => Promise<void> {
	const { database, log } = services;
	const stopping = new AbortController();
	const report = (error: unknown): void => log.error({ error, during: "call deadlines" }, "failed");
	let wasReachable = false;

	async function check(): Promise<void> {
		// Nobody could renew a seat while the server was away, though their media flowed on.
		if (!wasReachable) await renewLeases(database.db);
		wasReachable = false;
		const callIds = await overdueCallIds(database.db);
		wasReachable = true;
		for (const callId of callIds) {
			await changeCall(services, callId, (call, { now }) => expire(call, now)).catch(report);
		}
	}

	async function keepChecking(): Promise<void> {
		const { signal } = stopping;
		while (!signal.aborted) {
			await check().catch(report);
			await sleep(CHECK_EVERY_MS, undefined, { signal }).catch(() => undefined);
		}
	}

	const running = keepChecking();
	return () => {
		stopping.abort();
		return running;
	};
}

import { Redis } from "ioredis";
import type { Logger } from "pino";

const COMMAND_TIMEOUT_MS = 1000;

/**
 * Socket.IO's adapter never waits for its commands, so an outage would end the process with an
 * unhandled rejection. What it fails to pass on is either in a mailbox or not worth repeating.
 */
class Connection extends Redis {
	override sendCommand(...args: Parameters<Redis["sendCommand"]>): unknown {
		args[0].promise.catch(() => undefined);
		return super.sendCommand(...args);
	}

	// A pipelined command's caller gets a promise of its own.
	override publish(...args: Parameters<Redis["publish"]>): Promise<number> {
		return super.publish(...args).catch(() => 0);
	}
}

export interface SharedRedis {
	commands: Redis;
	subscriber: Redis;
	close(): Promise<void>;
}

export async function connectRedis(url: string, log: Logger): Promise<SharedRedis> {
	const commands = new Connection(url, {
		lazyConnect: true,
		enableAutoPipelining: true,
		enableOfflineQueue: false,
		commandTimeout: COMMAND_TIMEOUT_MS,
	});
	const subscriber = new Connection(url, { lazyConnect: true, maxRetriesPerRequest: null });
	const both = [commands, subscriber];
	for (const each of both) each.on("error", (error) => log.warn({ error }, "can't reach Redis"));

	async function close(): Promise<void> {
		await commands.ping().catch(() => undefined);
		for (const each of both) each.disconnect();
	}

	await Promise.all(both.map((each) => each.connect())).catch(async (error) => {
		await close();
		throw error;
	});
	return { commands, subscriber, close };
}

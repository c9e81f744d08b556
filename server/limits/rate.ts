import type { Redis } from "ioredis";
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from "rate-limiter-flexible";
import { Throttled } from "../refusal";

const FREQUENT_PER_SECOND = 10;
const USES_PER_REPORT = 16;

/** With Redis, all nodes count together. While it is away, each counts for itself. */
export class Rate {
	private readonly own: RateLimiterMemory;
	private readonly shared: RateLimiterRedis | undefined;
	/** Then Redis hears of single uses several at a time, and nobody waits for its answer. */
	private readonly isFrequent: boolean;

	constructor(name: string, rule: { points: number; duration: number }, redis: Redis | undefined) {
		this.own = new RateLimiterMemory({ ...rule, keyPrefix: "" });
		this.shared =
			redis && new RateLimiterRedis({ ...rule, keyPrefix: `alcove:${name}`, storeClient: redis });
		this.isFrequent = rule.points / rule.duration > FREQUENT_PER_SECOND;
	}

	async spend(spender: string, amount: number): Promise<void> {
		try {
			const { consumedPoints } = await this.own.consume(spender, amount);
			if (!this.isFrequent || amount > 1) await this.shared?.consume(spender, amount);
			else if (consumedPoints % USES_PER_REPORT === 0) this.report(spender);
		} catch (result) {
			if (result instanceof RateLimiterRes) throw new Throttled(result.msBeforeNext);
		}
	}

	private report(spender: string): void {
		this.shared?.consume(spender, USES_PER_REPORT).catch((result) => {
			const wait = result instanceof RateLimiterRes ? result.msBeforeNext : 0;
			if (wait > 0) void this.own.block(spender, wait / 1000);
		});
	}
}

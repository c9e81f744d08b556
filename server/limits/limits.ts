import type { Redis } from "ioredis";
import {
	type RateLimiterAbstract,
	RateLimiterMemory,
	RateLimiterRedis,
	RateLimiterRes,
} from "rate-limiter-flexible";
import { Throttled } from "../refusal";
import { LIMITS, type LimitName, type LimitOverrides, RATES, type RateName } from "./table";

const BUSY_WAIT_MS = 1000;

/** With Redis, all nodes count rates together. While it is away, each counts for itself. */
export class Limits {
	private readonly overrides: LimitOverrides;
	private readonly redis: Redis | undefined;
	private readonly limiters = new Map<RateName, RateLimiterAbstract>();
	private readonly unanswered = new Map<string, number>();

	constructor(overrides: LimitOverrides, redis: Redis | undefined) {
		this.overrides = overrides;
		this.redis = redis;
	}

	most(name: LimitName): number {
		return this.overrides[name] ?? LIMITS[name].most;
	}

	/** Refuses with `rate_limited`, and how long to wait, once the spender is past the rate. */
	async spend(name: RateName, spender: string, amount = 1): Promise<void> {
		try {
			await (this.limiters.get(name) ?? this.openLimiter(name)).consume(spender, amount);
		} catch (result) {
			throw result instanceof RateLimiterRes ? new Throttled(result.msBeforeNext) : result;
		}
	}

	/** Counts a user's request as unanswered on this node, until the returned function is called. */
	occupy(userId: string): () => void {
		const count = this.unanswered.get(userId) ?? 0;
		if (count >= this.most("unansweredRequests")) throw new Throttled(BUSY_WAIT_MS);
		this.unanswered.set(userId, count + 1);
		return () => {
			const left = (this.unanswered.get(userId) ?? 0) - 1;
			if (left > 0) this.unanswered.set(userId, left);
			else this.unanswered.delete(userId);
		};
	}

	private openLimiter(name: RateName): RateLimiterAbstract {
		const rate = { points: this.most(name), duration: RATES[name].seconds };
		const local = new RateLimiterMemory({ ...rate, keyPrefix: "" });
		const limiter = this.redis
			? new RateLimiterRedis({
					...rate,
					keyPrefix: `alcove:${name}`,
					storeClient: this.redis,
					insuranceLimiter: local,
				})
			: local;
		this.limiters.set(name, limiter);
		return limiter;
	}
}

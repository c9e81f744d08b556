import type { Redis } from "ioredis";
import {
	type RateLimiterAbstract,
	RateLimiterMemory,
	RateLimiterRedis,
	RateLimiterRes,
} from "rate-limiter-flexible";
import { Throttled } from "../refusal";
import { LIMITS, type LimitName, type LimitOverrides, RATES, type RateName } from "./table";

/** With Redis, all nodes count together. While it is away, each counts for itself. */
export class Limits {
	private readonly overrides: LimitOverrides;
	private readonly redis: Redis | undefined;
	private readonly limiters = new Map<RateName, RateLimiterAbstract>();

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

import { RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible";
import { Throttled } from "../refusal";
import { LIMITS, type LimitName, type LimitOverrides, RATES, type RateName } from "./table";

export class Limits {
	private readonly overrides: LimitOverrides;
	private readonly limiters = new Map<RateName, RateLimiterMemory>();

	constructor(overrides: LimitOverrides) {
		this.overrides = overrides;
	}

	most(name: LimitName): number {
		return this.overrides[name] ?? LIMITS[name].most;
	}

	/** Refuses with `rate_limited`, and how long to wait, once the spender is past the rate. */
	async spend(name: RateName, spender: string, amount = 1): Promise<void> {
		try {
			await this.limiterFor(name).consume(spender, amount);
		} catch (result) {
			throw result instanceof RateLimiterRes ? new Throttled(result.msBeforeNext) : result;
		}
	}

	private limiterFor(name: RateName): RateLimiterMemory {
		const limiter =
			this.limiters.get(name) ??
			new RateLimiterMemory({ points: this.most(name), duration: RATES[name].seconds });
		this.limiters.set(name, limiter);
		return limiter;
	}
}

import type { Redis } from "ioredis";
import { Throttled } from "../refusal";
import { Rate } from "./rate";
import { LIMITS, type LimitName, type LimitOverrides, RATES, type RateName } from "./table";

const BUSY_WAIT_MS = 1000;

export class Limits {
	private readonly overrides: LimitOverrides;
	private readonly redis: Redis | undefined;
	private readonly rates = new Map<RateName, Rate>();
	private readonly unanswered = new Map<string, number>();

	constructor(overrides: LimitOverrides, redis: Redis | undefined) {
		this.overrides = overrides;
		this.redis = redis;
	}

	most(name: LimitName): number {
		return this.overrides[name] ?? LIMITS[name].most;
	}

	/** Refuses with `rate_limited`, and how long to wait, once the spender is past the rate. */
	spend(name: RateName, spender: string, amount = 1): Promise<void> {
		let rate = this.rates.get(name);
		if (!rate) {
			rate = new Rate(name, { points: this.most(name), duration: RATES[name].seconds }, this.redis);
			this.rates.set(name, rate);
		}
		return rate.spend(spender, amount);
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
}

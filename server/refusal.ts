import { REFUSALS, type RefusalBody, type RefusalCode } from "@alcove/protocol/errors";

/** A request turned down on purpose. Anything else that is thrown reaches the client as `internal`. */
export class Refusal extends Error {
	readonly code: RefusalCode;

	constructor(code: RefusalCode, message: string = REFUSALS[code].message) {
		super(message);
		this.code = code;
	}

	get status(): number {
		return REFUSALS[this.code].status;
	}

	get body(): RefusalBody {
		return { error: { code: this.code, message: this.message } };
	}
}

export class Throttled extends Refusal {
	readonly retryAfterMs: number;

	constructor(retryAfterMs: number) {
		super("rate_limited");
		this.retryAfterMs = Math.max(retryAfterMs, 0);
	}

	override get body(): RefusalBody {
		return { error: { ...super.body.error, retryAfterMs: this.retryAfterMs } };
	}
}

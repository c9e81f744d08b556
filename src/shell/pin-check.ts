import { isSamePin } from "../crypto/pin";
import { AppError } from "../errors";
import type { Device } from "../ports/device";
import type { SecretRecord } from "../stores/secret-record";
import type { Tasks } from "../support/tasks";
import { takeTurns } from "../support/turns";
import type { LockSettings } from "./records";

const FREE_ATTEMPTS = 5;
const FIRST_LOCKOUT_MS = 60_000;
const TICK_MS = 1000;
const WARN_AT_TRIES_LEFT = 2;

function lockoutAfter(failedAttempts: number): number {
	const excess = failedAttempts - FREE_ATTEMPTS;
	return excess < 0 ? 0 : FIRST_LOCKOUT_MS * 2 ** excess;
}

function wrongPin(failedAttempts: number): AppError {
	const left = FREE_ATTEMPTS - failedAttempts;
	const warning = `${left} more ${left === 1 ? "try" : "tries"} before a lockout.`;
	const message = left > 0 && left <= WARN_AT_TRIES_LEFT ? `Wrong PIN. ${warning}` : "Wrong PIN.";
	return new AppError("invalid_input", { message });
}

interface PinCheck {
	/** Carries on with the lockout that the last run of the app left unserved. */
	resume(): void;
	/** Rejects unless the PIN is right and no lockout is running. */
	verify(pin: string): Promise<void>;
}

/** Counts wrong PINs, and serves their lockouts on the monotonic clock. */
export function createPinCheck(
	{ sodium, clock }: Device,
	record: SecretRecord<LockSettings>,
	tasks: Tasks,
): PinCheck {
	const inTurn = takeTurns();
	let endsAt = 0;
	const timeLeft = (): number => Math.max(0, endsAt - clock.monotonic());

	const countDown: () => void = tasks.chore("counting a lockout down", async () => {
		await inTurn(() => record.update({ lockedFor: timeLeft() }));
		if (record.get().lockedFor > 0) tasks.after(TICK_MS, countDown);
	});

	function resume(): void {
		const { lockedFor } = record.get();
		endsAt = clock.monotonic() + lockedFor;
		if (lockedFor > 0) tasks.after(TICK_MS, countDown);
	}

	async function verify(entered: string): Promise<void> {
		if (timeLeft() > 0) throw new AppError("rate_limited");
		const { pin } = record.get();
		const failedAttempts = record.get().failedAttempts + 1;
		// Stored as wrong before it is compared, so that killing the app can't buy a free guess.
		await record.update({ failedAttempts, lockedFor: lockoutAfter(failedAttempts) });
		if (pin && isSamePin(sodium, entered, pin)) {
			return record.update({ failedAttempts: 0, lockedFor: 0, eraseAt: null }).finally(resume);
		}
		resume();
		throw wrongPin(failedAttempts);
	}

	return { resume, verify: (pin) => inTurn(() => verify(pin)) };
}

import { z } from "zod";
import { hashPin } from "../crypto/pin";
import { checkInput } from "../errors";
import type { Device } from "../ports/device";
import type { Unsubscribe } from "../ports/system";
import type { SecretRecord } from "../stores/secret-record";
import { type Observable, observable } from "../support/observable";
import type { Tasks } from "../support/tasks";
import { createPinCheck } from "./pin-check";
import { type LockSettings, lockRecord } from "./records";

export const PIN_LENGTH = 6;
const BACKGROUND_LIMIT_MS = 60_000;

const pinDigits = z
	.string()
	.regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), `A PIN has ${PIN_LENGTH} digits.`);

/** Guards the screens. The clients behind it keep running. */
export interface Lock {
	isLocked: Observable<boolean>;
	settings: SecretRecord<LockSettings>;
	load(): Promise<void>;
	/** Does nothing until a PIN is set. */
	engage(): void;
	unlock(pin: string): Promise<void>;
	/** A refused or cancelled prompt leaves the lock as it is. */
	unlockWithBiometrics(): Promise<void>;
	/** Counts towards a lockout, as on Unlock. */
	verify(pin: string): Promise<void>;
	setPin(pin: string): Promise<void>;
	setBiometrics(isEnabled: boolean): Promise<void>;
	/** For when the last profile has gone. */
	reset(): Promise<void>;
}

function engageAfterAbsence({ lifecycle, clock }: Device, tasks: Tasks, engage: () => void): void {
	let absence: { since: number; sinceTick: number; cancelTimer: Unsubscribe } | undefined;
	const stop = lifecycle.onChange((phase) => {
		if (phase === "background") {
			absence ??= {
				since: clock.now(),
				sinceTick: clock.monotonic(),
				cancelTimer: tasks.after(BACKGROUND_LIMIT_MS, engage),
			};
		} else if (phase === "active" && absence) {
			// Timers and the monotonic clock stop in sleep, and the date can be changed, so any one counts.
			const spans = [clock.now() - absence.since, clock.monotonic() - absence.sinceTick];
			if (spans.some((span) => span < 0 || span >= BACKGROUND_LIMIT_MS)) engage();
			absence.cancelTimer();
			absence = undefined;
		}
	});
	tasks.onStop(stop);
}

export function createLock(device: Device, tasks: Tasks): Lock {
	const { sodium, biometrics } = device;
	const settings = lockRecord(device.secrets);
	const pinCheck = createPinCheck(device, settings, tasks);
	const isLocked = observable(true);
	const engage = (): void => isLocked.set(settings.get().pin !== null);
	engageAfterAbsence(device, tasks, engage);

	return {
		isLocked,
		settings,
		engage,
		verify: pinCheck.verify,
		async load() {
			await settings.load();
			pinCheck.resume();
			engage();
		},
		async unlock(pin) {
			await pinCheck.verify(pin);
			isLocked.set(false);
		},
		async unlockWithBiometrics() {
			const { biometricsEnabled, lockedFor } = settings.get();
			if (!biometricsEnabled || lockedFor > 0) return;
			if (!(await biometrics.authenticate("Unlock Alcove"))) return;
			await settings.update({ failedAttempts: 0, eraseAt: null });
			isLocked.set(false);
		},
		setPin: async (pin) => settings.update({ pin: hashPin(sodium, checkInput(pinDigits, pin)) }),
		async setBiometrics(isEnabled) {
			if (isEnabled && !(await biometrics.authenticate("Confirm that it’s you"))) return;
			await settings.update({ biometricsEnabled: isEnabled });
		},
		async reset() {
			await settings.erase();
			isLocked.set(false);
		},
	};
}

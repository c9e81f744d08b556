import { clock } from "@/dev/headless/clock";
import type { BiometricKind, Biometrics } from "@/src/ports/protection";
import type { SecretStorage } from "@/src/ports/storage";
import type { AppPhase, Clock, Lifecycle } from "@/src/ports/system";
import { createSignal } from "@/src/support/signal";

/** Stands still until the test moves it. */
export interface FakeClock extends Clock {
	/** Time passes. */
	advance(milliseconds: number): void;
	/** The user changes the date, which the monotonic clock doesn't follow. */
	shiftDate(milliseconds: number): void;
}

export function fakeClock(): FakeClock {
	let origin = Date.now();
	let elapsed = 0;
	return {
		...clock,
		now: () => origin + elapsed,
		monotonic: () => elapsed,
		advance(milliseconds) {
			elapsed += milliseconds;
		},
		shiftDate(milliseconds) {
			origin += milliseconds;
		},
	};
}

export interface FakeLifecycle extends Lifecycle {
	enter(phase: AppPhase): void;
}

export function fakeLifecycle(): FakeLifecycle {
	const changes = createSignal<AppPhase>();
	let current: AppPhase = "active";
	return {
		phase: () => current,
		onChange: changes.subscribe,
		enter(phase) {
			current = phase;
			changes.emit(phase);
		},
	};
}

export interface FakeSecrets extends SecretStorage {
	/** How many of the next calls throw, as they do on a locked phone. */
	failures: { reads: number; writes: number };
}

const SECRET_KEY = /^[\w.-]+$/;
const MAX_SECRET_BYTES = 2048;

export function fakeSecrets(storage: SecretStorage): FakeSecrets {
	const failures = { reads: 0, writes: 0 };

	async function admit(kind: keyof typeof failures, key: string, value = ""): Promise<void> {
		if (!SECRET_KEY.test(key) || Buffer.byteLength(value) > MAX_SECRET_BYTES) {
			throw new Error(`A phone's secure store wouldn't take "${key}"`);
		}
		if (failures[kind] === 0) return;
		failures[kind]--;
		throw new Error("User interaction is not allowed");
	}

	return {
		failures,
		get: (key) => admit("reads", key).then(() => storage.get(key)),
		set: (key, value) => admit("writes", key, value).then(() => storage.set(key, value)),
		remove: (key) => admit("writes", key).then(() => storage.remove(key)),
	};
}

export interface FakeBiometrics extends Biometrics {
	enrolled: BiometricKind | null;
	isAccepting: boolean;
	prompts: number;
}

export function fakeBiometrics(): FakeBiometrics {
	const biometrics: FakeBiometrics = {
		enrolled: "fingerprint",
		isAccepting: true,
		prompts: 0,
		available: async () => biometrics.enrolled,
		async authenticate() {
			biometrics.prompts++;
			return biometrics.isAccepting;
		},
	};
	return biometrics;
}

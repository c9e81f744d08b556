export type BiometricKind = "face" | "fingerprint";

export interface Biometrics {
	/** What the user has enrolled, or null if nothing can be used. */
	available(): Promise<BiometricKind | null>;
	/** False when refused or cancelled. The phone's own passcode is never offered instead. */
	authenticate(reason: string): Promise<boolean>;
}

export interface ScreenGuard {
	setCaptureBlocked(isBlocked: boolean): Promise<void>;
}

import { z } from "zod";
import type { SecretStorage } from "../ports/storage";
import { type SecretRecord, secretRecord } from "../stores/secret-record";

// All of these are in secure storage, so they can be read when a profile's store can't.

const lockSettings = z.object({
	pin: z.object({ hash: z.string(), salt: z.string() }).nullable(),
	biometricsEnabled: z.boolean(),
	failedAttempts: z.int(),
	/** Milliseconds of lockout still to serve. A deadline would move with the phone's clock. */
	lockedFor: z.number(),
	/** When the wait after "Forgot PIN" ends, on the server's clock. */
	eraseAt: z.number().nullable(),
});

export type LockSettings = z.infer<typeof lockSettings>;

export function lockRecord(storage: SecretStorage): SecretRecord<LockSettings> {
	return secretRecord<LockSettings>(
		storage,
		{ key: "lock", version: 1, schema: lockSettings },
		{ pin: null, biometricsEnabled: false, failedAttempts: 0, lockedFor: 0, eraseAt: null },
	);
}

const preferences = z.object({
	appearance: z.enum(["system", "light", "dark"]),
	showsPreviews: z.boolean(),
	blocksCapture: z.boolean(),
	staysConnected: z.boolean(),
	hasAskedToNotify: z.boolean(),
	frontProfileId: z.string().nullable(),
});

export type Preferences = z.infer<typeof preferences>;

export function preferencesRecord(storage: SecretStorage): SecretRecord<Preferences> {
	return secretRecord<Preferences>(
		storage,
		{ key: "preferences", version: 1, schema: preferences },
		{
			appearance: "system",
			showsPreviews: false,
			blocksCapture: true,
			staysConnected: true,
			hasAskedToNotify: false,
			frontProfileId: null,
		},
	);
}

export const PROFILE_COLORS = ["teal", "amber", "blue", "rose", "violet"] as const;

const profileSettings = z.object({
	serverUrl: z.string(),
	/** Like the colour, it never leaves the phone. */
	label: z.string().nullable(),
	color: z.enum(PROFILE_COLORS),
	isPaused: z.boolean(),
	/** In minutes after local midnight. */
	quietHours: z.object({ from: z.int(), until: z.int() }).nullable(),
});

export type ProfileSettings = z.infer<typeof profileSettings>;

export const NEW_PROFILE: ProfileSettings = {
	serverUrl: "",
	label: null,
	color: "teal",
	isPaused: false,
	quietHours: null,
};

export function profileRecord(storage: SecretStorage, id: string): SecretRecord<ProfileSettings> {
	const format = { key: `profile.${id}`, version: 1, schema: profileSettings };
	return secretRecord(storage, format, NEW_PROFILE);
}

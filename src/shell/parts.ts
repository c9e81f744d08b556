import type { Device } from "../ports/device";
import type { SecretRecord } from "../stores/secret-record";
import type { Settable } from "../support/observable";
import type { Tasks } from "../support/tasks";
import type { Lock } from "./lock";
import type { Place } from "./place";
import type { Profiles } from "./profiles";
import type { Preferences } from "./records";

/** What every part of the app above the profiles works with. */
export interface ShellParts {
	device: Device;
	lock: Lock;
	preferences: SecretRecord<Preferences>;
	profiles: Profiles;
	/** Where the navigator is to go as soon as it is on screen. */
	destination: Settable<Place | null>;
	/** Where the navigator is. Null while the lock has taken it away. */
	whereabouts: Settable<Place | null>;
	tasks: Tasks;
}

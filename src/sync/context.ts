import type { Link } from "../api/link";
import type { Rest } from "../api/rest";
import type { CryptoContext } from "../crypto/box";
import type { Logger } from "../logger";
import type { Clock } from "../ports/system";
import type { Store } from "../stores/engine/store";
import type { Tasks } from "../support/tasks";
import type { Timing } from "../support/timing";

/** What every part of one profile's messenger works with. */
export interface SyncContext extends CryptoContext {
	store: Store;
	rest: Rest;
	link: Link;
	/** `serverNow` is this device's best guess at the server's clock, in milliseconds. */
	clock: Clock & { serverNow(): number };
	newId(): string;
	tasks: Tasks;
	timing: Timing;
	log: Logger;
}

import type { Calls } from "../calls";
import type { FileVault } from "../media/file-vault";
import type { Connection } from "../sync/connection";
import type { SyncContext } from "../sync/context";
import type { Inbox } from "../sync/inbox";
import type { Typing } from "../sync/typing";

/** The first argument of every action. */
export interface ActionContext extends SyncContext {
	serverUrl: string;
	connection: Connection;
	inbox: Inbox;
	files: FileVault;
	typing: Typing;
	calls: Calls;
}

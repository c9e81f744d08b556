import { v4 as randomUuid } from "uuid";
import type { ActionContext } from "./actions/context";
import { createLink } from "./api/link";
import { type Credentials, createRest } from "./api/rest";
import { startCalls } from "./calls";
import { scopedLogger } from "./logger";
import { startFiles } from "./media";
import { clockSkew, serverGeneration, sessionStatus } from "./stores/connection";
import { trackSharedNames } from "./stores/namesakes";
import { identityFrom, openStore, type ProfilePorts, requireSecrets } from "./stores/profile-data";
import { writeSecrets } from "./stores/secrets";
import { Tasks } from "./support/tasks";
import { DEFAULT_TIMING, type Timing } from "./support/timing";
import { startConnection } from "./sync/connection";
import type { SyncContext } from "./sync/context";
import { startExpiry } from "./sync/expiry";
import { checkOnFormerMembers } from "./sync/former-members";
import { republishRosters, startRosterRequests } from "./sync/groups/recovery";
import { startInbox } from "./sync/inbox";
import { startOutbox } from "./sync/outbox";
import { requeueUndelivered } from "./sync/outbox/enqueue";
import { startPrekeyUpkeep } from "./sync/prekeys";
import { startReadReceipts } from "./sync/receipts";
import { oweRequestsAgain } from "./sync/resends/ask";
import { startPreparingGroups } from "./sync/sealing/prepare";
import { startSessionRenewal } from "./sync/session";
import { startTyping } from "./sync/typing";

export interface Client extends ActionContext {
	close(): Promise<void>;
}

/** A whole messenger for one profile whose account exists. It connects by itself. */
export async function createClient(
	ports: ProfilePorts,
	timing: Timing = DEFAULT_TIMING,
): Promise<Client> {
	const { serverUrl, sodium, clock } = ports;
	let secrets = await requireSecrets(ports);
	const store = await openStore(ports, secrets);

	const log = scopedLogger(ports.log, "client");
	const tasks = new Tasks(log, timing);
	const credentials: Credentials = {
		token: () => secrets.token,
		onRefused(token) {
			const isNews = token === secrets.token && store.value(sessionStatus) === "valid";
			if (isNews) store.set(sessionStatus, "expired");
		},
	};
	const generation = (): string | null => store.value(serverGeneration);
	const context: SyncContext = {
		store,
		sodium,
		identity: identityFrom(ports, secrets),
		rest: createRest(serverUrl, timing.timeout, credentials),
		link: createLink({ serverUrl, credentials, generation, timing, log }),
		clock: {
			now: () => clock.now(),
			monotonic: () => clock.monotonic(),
			giveWay: () => clock.giveWay(),
			serverNow: () => clock.now() + store.value(clockSkew),
		},
		newId: () => randomUuid({ random: ports.randomBytes(16) }),
		tasks,
		timing,
		log,
	};

	await startExpiry(context);
	const connection = startConnection(context, ports.network);
	startSessionRenewal(context, async (token) => {
		await writeSecrets(ports.secrets, ports.profileId, { ...secrets, token });
		secrets = { ...secrets, token };
	});
	startPrekeyUpkeep(context, connection);
	startPreparingGroups(context);
	startOutbox(context);
	startReadReceipts(context);
	startRosterRequests(context);
	checkOnFormerMembers(context);
	trackSharedNames(store);

	return {
		...context,
		serverUrl,
		connection,
		inbox: startInbox(context, connection, async (tx) => {
			await requeueUndelivered(tx);
			await republishRosters(context, tx);
			await oweRequestsAgain(tx);
		}),
		files: startFiles(context, ports, credentials),
		typing: startTyping(context),
		calls: startCalls(context, ports),
		close() {
			tasks.stop();
			return store.close();
		},
	};
}

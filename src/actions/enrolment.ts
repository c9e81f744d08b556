import { eraseAccount, registerAccount } from "@alcove/protocol/accounts";
import { listContacts } from "@alcove/protocol/contacts";
import { listGroups } from "@alcove/protocol/groups";
import { createRest, type Rest } from "../api/rest";
import { KEY_BYTES } from "../crypto/aead";
import { toBase64 } from "../crypto/bytes";
import { deriveIdentityKeys } from "../crypto/identity";
import { hasCode } from "../errors";
import { account } from "../stores/account";
import { mailboxCursor } from "../stores/connection";
import { readFormat } from "../stores/engine/vault";
import { expectEpoch } from "../stores/missed-rosters";
import { people, strangerWith } from "../stores/people";
import { privacy } from "../stores/privacy";
import {
	clearProfileData,
	identityFrom,
	openStore,
	type ProfilePorts,
	requireSecrets,
	storageOf,
} from "../stores/profile-data";
import {
	type AccountSecrets,
	eraseSecrets,
	readSecrets,
	SECRETS_VERSION,
	writeSecrets,
} from "../stores/secrets";
import { DEFAULT_TIMING } from "../support/timing";
import { fetchProfiles } from "../sync/directory";
import { proveIdentity } from "../sync/session";

// How an account comes onto a device and leaves it. None of these needs an open client.

/** "data_lost" follows a reinstall on iOS, "keys_lost" a restore onto another phone. */
export type ProfileCondition = "absent" | "whole" | "data_lost" | "keys_lost";

/** Rejects with "storage_failed" while the phone is locked, which says nothing about the account. */
export async function inspectProfile(ports: ProfilePorts): Promise<ProfileCondition> {
	const [secrets, format] = await Promise.all([
		readSecrets(ports.secrets, ports.profileId),
		readFormat(storageOf(ports)),
	]);
	if (secrets) return format === null ? "data_lost" : "whole";
	return format === null ? "absent" : "keys_lost";
}

/** Does nothing if the profile has keys already, so a second tap can't replace them. */
export async function createAccount(ports: ProfilePorts, joinCode?: string): Promise<void> {
	const secrets =
		(await readSecrets(ports.secrets, ports.profileId)) ?? (await register(ports, joinCode));
	const store = await openStore(ports, secrets);
	await store.transact((tx) =>
		tx.set(account, { ...tx.value(account), id: secrets.userId, secureId: secrets.secureId }),
	);
}

async function register(
	{ sodium, serverUrl, secrets: storage, profileId }: ProfilePorts,
	joinCode?: string,
): Promise<AccountSecrets> {
	const seed = sodium.randombytes_buf(KEY_BYTES);
	const { publicKey } = deriveIdentityKeys(sodium, seed);
	const rest = createRest(serverUrl, DEFAULT_TIMING.timeout);
	const secrets: AccountSecrets = {
		version: SECRETS_VERSION,
		...(await rest(registerAccount, { body: { publicKey, joinCode } })),
		identitySeed: toBase64(sodium, seed),
		storeKey: toBase64(sodium, sodium.randombytes_buf(KEY_BYTES)),
	};
	await writeSecrets(storage, profileId, secrets);
	return secrets;
}

/** Signs in by key alone, since the stored token may have been revoked. */
async function signIn(ports: ProfilePorts, secrets: AccountSecrets): Promise<Rest> {
	const { sodium, serverUrl } = ports;
	const rest = createRest(serverUrl, DEFAULT_TIMING.timeout);
	const token = await proveIdentity({ rest, sodium, identity: identityFrom(ports, secrets) });
	await writeSecrets(ports.secrets, ports.profileId, { ...secrets, token });
	return createRest(serverUrl, DEFAULT_TIMING.timeout, { token: () => token, onRefused() {} });
}

/** After "data_lost": keeps the Secure ID, profile, contacts and blocks. Rejects with "account_gone". */
export async function recoverAccount(ports: ProfilePorts): Promise<void> {
	const secrets = await requireSecrets(ports);
	const { userId, secureId } = secrets;
	const rest = await signIn(ports, secrets);
	const { groupIds } = await rest(listGroups, {});
	const { contactIds, blockedIds, contactsOnly } = await rest(listContacts, {});
	const profiles = await fetchProfiles({ rest }, [userId, ...contactIds, ...blockedIds]);

	await (await openStore(ports, secrets)).transact((tx) => {
		tx.set(account, { ...account.initial, id: userId, secureId });
		// Mail that was delivered went with its keys. No entry has this tag, so the server skips it.
		tx.set(mailboxCursor, { position: 1, tag: 0 });
		for (const groupId of groupIds) expectEpoch(tx, groupId, 1);
		tx.set(privacy, { ...privacy.initial, contactsOnly });
		for (const { id, publicKey, ...profile } of profiles) {
			const standing = { isContact: contactIds.includes(id), isBlocked: blockedIds.includes(id) };
			if (id === userId) tx.set(account, { ...profile, id, secureId });
			else tx.put(people, id, { ...strangerWith({ id, publicKey }), profile, ...standing });
		}
	});
}

/** Deletes the account on the server, and nothing on the device. Safe to repeat. */
export async function deleteAccount(ports: ProfilePorts): Promise<void> {
	try {
		const rest = await signIn(ports, await requireSecrets(ports));
		await rest(eraseAccount, {});
	} catch (error) {
		if (!hasCode(error, "account_gone")) throw error;
	}
}

/** Close the profile's client first. The keys go first, which makes the rest unreadable at once. */
export async function wipeProfile(ports: ProfilePorts): Promise<void> {
	await eraseSecrets(ports.secrets, ports.profileId);
	await clearProfileData(ports);
}

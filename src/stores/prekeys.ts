import type { CryptoContext } from "../crypto/box";
import { fromBase64 } from "../crypto/bytes";
import type { FindPrekey } from "../crypto/handshake";
import type { PrekeyKind } from "../crypto/prekeys";
import { shelf } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";

/** The secret side of one of this device's prekeys. Times are on the server's clock. */
export interface OwnPrekey {
	id: string;
	kind: PrekeyKind;
	seed: string;
	createdAt: number;
	/** The server has handed it out or replaced it, so only mail on its way can need it. */
	isWithdrawn?: boolean;
	/** When the mailbox was first seen empty after that. */
	drainedAt?: number;
}

// Under the identity key that signed them, since they are worthless with any other.
const keyrings = shelf<OwnPrekey[]>("prekeys");

/** Oldest first. */
export async function readKeyring(
	{ identity }: CryptoContext,
	tx: Transaction,
): Promise<OwnPrekey[]> {
	return (await tx.read(keyrings, identity.publicKey)) ?? [];
}

/** Writes nothing if `edit` gives the same prekeys back. */
export async function editKeyring(
	context: CryptoContext,
	tx: Transaction,
	edit: (keyring: OwnPrekey[]) => OwnPrekey[],
): Promise<OwnPrekey[]> {
	const before = await readKeyring(context, tx);
	const after = edit(before);
	const isSame =
		after.length === before.length && after.every((key, index) => key === before[index]);
	if (!isSame) tx.write(keyrings, context.identity.publicKey, after);
	return after;
}

export async function prekeyFinder(context: CryptoContext, tx: Transaction): Promise<FindPrekey> {
	const keyring = await readKeyring(context, tx);
	return (kind, id) => {
		const prekey = keyring.find((each) => each.kind === kind && each.id === id);
		return prekey && fromBase64(context.sodium, prekey.seed);
	};
}

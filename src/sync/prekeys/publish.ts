import { changePrekeys, keyIdOf, offeredPrekeys, type Prekey } from "@alcove/protocol/prekeys";
import { KEY_BYTES } from "../../crypto/aead";
import { fromBase64, toBase64 } from "../../crypto/bytes";
import { curveKeysOf, type PrekeyKind, signPrekey } from "../../crypto/prekeys";
import { editKeyring, type OwnPrekey, readKeyring } from "../../stores/prekeys";
import { inChunks } from "../../support/lists";
import { mapYielding } from "../../support/yielding";
import type { SyncContext } from "../context";
import { currentSigned, offeredOneTime, oneTimeShortfall, withdrawing } from "./lifetime";

// A key is saved before it is uploaded. A comparison made in between would take it for handed out.
const TURN = "prekeys";
// 17 KB, which a poor connection still carries before the request times out.
const PREKEYS_PER_UPLOAD = 10;

function newPrekey({ sodium, clock }: SyncContext, kind: PrekeyKind): OwnPrekey {
	const seed = sodium.randombytes_buf(KEY_BYTES);
	const id = keyIdOf(toBase64(sodium, curveKeysOf(sodium, seed).publicKey));
	return { id, kind, seed: toBase64(sodium, seed), createdAt: clock.serverNow() };
}

function publicHalfOf(context: SyncContext, { kind, seed }: OwnPrekey): Prekey {
	return signPrekey(context, kind, fromBase64(context.sodium, seed));
}

function edit(
	context: SyncContext,
	change: (keyring: OwnPrekey[]) => OwnPrekey[],
): Promise<OwnPrekey[]> {
	return context.store.transact((tx) => editKeyring(context, tx, change));
}

/**
 * Makes the server offer a current signed prekey and nothing that this device can't use. It goes
 * by what the server says it has, so it also repairs a restored server and a device's lost data.
 */
export function alignPrekeys(context: SyncContext): Promise<void> {
	const { rest, store, clock, tasks } = context;
	return tasks.inTurn(TURN, async () => {
		const { signedId, oneTimeIds } = await rest(offeredPrekeys, {});
		const keyring = await store.transact((tx) => readKeyring(context, tx));
		const current = currentSigned(keyring, clock.serverNow()) ?? newPrekey(context, "signed");
		if (!keyring.includes(current)) await edit(context, (keys) => [...keys, current]);

		const usable = offeredOneTime(keyring).map(({ id }) => id);
		const dropOneTime = oneTimeIds.filter((id) => !usable.includes(id));
		if (current.id !== signedId || dropOneTime.length > 0) {
			const signed = publicHalfOf(context, current);
			await rest(changePrekeys, { body: { signed, dropOneTime } });
		}
		await edit(context, (keys) => withdrawing(keys, [current.id, ...oneTimeIds]));
	});
}

/** None is uploaded twice, even if the answer was lost, so none can be handed out twice. */
export async function topUpPrekeys(context: SyncContext): Promise<void> {
	const { rest, store, clock, tasks, timing } = context;
	const keyring = await store.transact((tx) => readKeyring(context, tx));
	const missing = Array.from({ length: oneTimeShortfall(keyring, timing.oneTimePrekeys) });
	for (const batch of inChunks(missing, PREKEYS_PER_UPLOAD)) {
		const made = batch.map(() => newPrekey(context, "one-time"));
		const addOneTime = await mapYielding(clock, made, (key) => publicHalfOf(context, key));
		await tasks.inTurn(TURN, async () => {
			await edit(context, (keys) => [...keys, ...made]);
			await rest(changePrekeys, { body: { addOneTime } });
		});
	}
}

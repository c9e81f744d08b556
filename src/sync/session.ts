import { challengeStatement, renewToken, requestChallenge } from "@alcove/protocol/accounts";
import type { Rest } from "../api/rest";
import type { CryptoContext } from "../crypto/box";
import { toBase64 } from "../crypto/bytes";
import { hasCode } from "../errors";
import { sessionStatus } from "../stores/connection";
import type { SyncContext } from "./context";

/** Gets a new token by proving the private key. */
export async function proveIdentity({
	rest,
	sodium,
	identity,
}: CryptoContext & { rest: Rest }): Promise<string> {
	const userId = identity.id;
	const { challenge } = await rest(requestChallenge, { body: { userId } });
	const statement = challengeStatement(userId, challenge);
	const signature = toBase64(
		sodium,
		sodium.crypto_sign_detached(statement, identity.signing.privateKey),
	);
	return (await rest(renewToken, { body: { userId, challenge, signature } })).token;
}

/** Renews the token whenever the status turns to "renewing", however long the server is away. */
export function startSessionRenewal(
	context: SyncContext,
	saveToken: (token: string) => Promise<void>,
): void {
	const { store, link, tasks } = context;
	const renew = tasks.chore("renewing the session", async () => {
		if (store.value(sessionStatus) !== "renewing") return;
		try {
			const token = await proveIdentity(context);
			// The profile may have been erased meanwhile, and saving would write its keys back.
			if (tasks.isStopped) return;
			await saveToken(token);
		} catch (error) {
			if (!hasCode(error, "account_gone")) throw error;
			return store.set(sessionStatus, "gone");
		}
		store.set(sessionStatus, "valid");
		link.dial();
	});
	store.watchValue(sessionStatus, renew);
}

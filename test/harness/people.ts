import { toBase64 } from "@/src/crypto/bytes";
import { people } from "@/src/stores/people";
import { requireSecrets } from "@/src/stores/profile-data";
import { writeSecrets } from "@/src/stores/secrets";
import { alignPrekeys } from "@/src/sync/prekeys/publish";
import { eventually } from "./eventually";
import type { Member } from "./member";
import type { TestServer } from "./server";

export function asSeenBy(viewer: Member, other: Member) {
	const person = viewer.client.store.get(people, other.id);
	if (!person) throw new Error("Unknown on this device");
	return person;
}

/** As if someone else had taken over the account. */
export async function replaceKey(server: TestServer, member: Member) {
	const { ports } = member.phone;
	const identitySeed = toBase64(ports.sodium, ports.sodium.randombytes_buf(32));
	await writeSecrets(ports.secrets, ports.profileId, {
		...(await requireSecrets(ports)),
		identitySeed,
	});
	await member.goOffline();
	await member.restart();
	await server.query("update users set public_key = $1 where id = $2", [
		member.client.identity.publicKey,
		member.id,
	]);
	await member.goOnline();
	// Until then the server offers prekeys signed by the old key, which a sender rightly refuses.
	await eventually(() => alignPrekeys(member.client));
}

import type { Sodium } from "../ports/sodium";
import { toUtf8 } from "./bytes";

const GROUPS = 12;
const BYTES_PER_GROUP = 5;

interface Party {
	secureId: string;
	publicKey: string;
}

/** Twelve groups of five digits, the same on both sides if nobody has swapped a key. */
export function computeSafetyNumber(sodium: Sodium, one: Party, other: Party): string[] {
	const parties = [one, other].map((party) => `${party.secureId} ${party.publicKey}`).sort();
	const statement = toUtf8(["alcove/safety-number/1", ...parties].join("\n"));
	const hash = sodium.crypto_generichash(GROUPS * BYTES_PER_GROUP, statement, null);
	return Array.from({ length: GROUPS }, (_, group) =>
		hash
			.subarray(group * BYTES_PER_GROUP, (group + 1) * BYTES_PER_GROUP)
			.reduce((value, byte) => (value * 256 + byte) % 100_000, 0)
			.toString()
			.padStart(5, "0"),
	);
}

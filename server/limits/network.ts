import { createHmac } from "node:crypto";
import ipaddr from "ipaddr.js";

const IPV6_NETWORK_BYTES = 8;

/**
 * Stands for a caller's address in the rate limits, under a key that Redis doesn't have.
 * One IPv6 subscriber can use any address in a /64, so that counts as one.
 */
export function networkOf(address: string, key: string): string {
	const network = ipaddr.isValid(address)
		? ipaddr.process(address).toByteArray().slice(0, IPV6_NETWORK_BYTES)
		: [];
	return createHmac("sha256", key).update(Uint8Array.from(network)).digest("base64url");
}

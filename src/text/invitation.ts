import { formatSecureId, INVISIBLE, typedSecureId } from "@alcove/protocol/secure-id";
import { z } from "zod";
import { refuseInput } from "../errors";

/** What a QR code or an `alcove://` link says about its owner. */
export interface Invitation {
	secureId: string;
	fingerprint: string;
	serverUrl: string;
}

const VERSION = 1;
const LINK = /alcove:\/\/add\/([\w-]+)\/?\?([\w%=&.~*:/-]*\w)/i;

const fields = z.object({
	id: typedSecureId,
	key: z.string().regex(/^[\w-]{32}$/),
	// With a user name, an address could read as one server and lead to another.
	at: z.url({ protocol: /^https?$/ }).regex(/^[^@\\?#\s]+$/),
	v: z.literal(`${VERSION}`),
});

/** The link without its scheme, which is also the route that opens it. */
export function invitationPath({ secureId, fingerprint, serverUrl }: Invitation): `/add/${string}` {
	const query = new URLSearchParams({ key: fingerprint, at: serverUrl, v: `${VERSION}` });
	return `/add/${formatSecureId(secureId)}?${query}`;
}

export function invitationLink(invitation: Invitation): string {
	return `alcove:/${invitationPath(invitation)}`;
}

/** Reads a link's ID and query. The version comes last, so a link cut short never passes. */
export function invitationFrom(params: Record<string, unknown>): Invitation {
	const { data } = fields.safeParse(params);
	if (data) return { secureId: data.id, fingerprint: data.key, serverUrl: data.at };
	return refuseInput(
		Number(params.v) > VERSION
			? "This invitation is from a newer Alcove. Update to open it."
			: "This invitation is incomplete. Ask for it again, or for the Secure ID.",
	);
}

/** The invitation in a text that was pasted or scanned, or null if it has none. */
export function invitationIn(text: string): Invitation | null {
	const [, id, query] = LINK.exec(text.replace(INVISIBLE, "")) ?? [];
	return query ? invitationFrom({ ...Object.fromEntries(new URLSearchParams(query)), id }) : null;
}

export function scannedInvitation(text: string): Invitation {
	return invitationIn(text) ?? refuseInput("That isn’t the code of someone on Alcove.");
}

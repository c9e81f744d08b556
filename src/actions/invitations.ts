import type { Profile } from "@alcove/protocol/profiles";
import { fingerprintOf } from "../crypto/fingerprint";
import { refuseInput } from "../errors";
import { account } from "../stores/account";
import { latestKeyOf, nameOf, type Person } from "../stores/people";
import type { Invitation } from "../text/invitation";
import { isAddressOf } from "../text/server-address";
import { addAndMessage, lookUp } from "./contacts";
import type { ActionContext } from "./context";
import { markVerified } from "./safety";

export function ownInvitation({ sodium, store, identity, serverUrl }: ActionContext): Invitation {
	const { secureId } = store.value(account);
	return { secureId, serverUrl, fingerprint: fingerprintOf(sodium, secureId, identity.publicKey) };
}

export function isForThisServer({ serverUrl }: ActionContext, invitation: Invitation): boolean {
	return isAddressOf(serverUrl, invitation.serverUrl);
}

function requireKey({ sodium }: ActionContext, invitation: Invitation, publicKey: string): void {
	if (fingerprintOf(sodium, invitation.secureId, publicKey) === invitation.fingerprint) return;
	refuseInput(
		"This invitation doesn’t match the key that the server gave for its Secure ID. Someone could be posing as this person.",
	);
}

/** Asks no server about an invitation that is for another one. */
export async function lookUpInviter(
	context: ActionContext,
	invitation: Invitation,
): Promise<Profile> {
	if (!isForThisServer(context, invitation)) refuseInput("This invitation is for another server.");
	const profile = await lookUp(context, invitation.secureId);
	requireKey(context, invitation, profile.publicKey);
	return profile;
}

/**
 * Adds and verifies in one step, and returns the chat's id. Only for a code that the camera saw:
 * a link could have been changed on its way.
 */
export async function addByScan(context: ActionContext, invitation: Invitation): Promise<string> {
	const profile = await lookUpInviter(context, invitation);
	const conversationId = await addAndMessage(context, profile);
	await markVerified(context, profile);
	return conversationId;
}

/** Checks someone already known against the code on their phone. Works offline. */
export async function verifyByScan(
	context: ActionContext,
	person: Person,
	invitation: Invitation,
): Promise<void> {
	if (invitation.secureId !== person.profile?.secureId) {
		refuseInput(`This code belongs to someone other than ${nameOf(person)}.`);
	}
	const publicKey = latestKeyOf(person);
	requireKey(context, invitation, publicKey);
	await markVerified(context, { id: person.id, publicKey });
}

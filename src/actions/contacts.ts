import { dropBlock, dropContact, putBlock, putContact } from "@alcove/protocol/contacts";
import { type Profile, profileBySecureId } from "@alcove/protocol/profiles";
import { typedSecureId } from "@alcove/protocol/secure-id";
import { displayName, hasVisibleText } from "@alcove/protocol/text";
import { AppError, checkInput } from "../errors";
import { account } from "../stores/account";
import { type Person, people } from "../stores/people";
import { fetchProfiles, rememberProfiles, replaceProfile } from "../sync/directory";
import { startChat } from "./chats";
import type { ActionContext } from "./context";

/** Keys are pinned by account, so an ID that moved to another account would get round its pin. */
function isMixedUp(found: Profile, { id, profile }: Person): boolean {
	return profile !== null && (found.id === id) !== (found.secureId === profile.secureId);
}

/** Finds someone by a Secure ID as it was typed or pasted. */
export async function lookUp({ rest, store }: ActionContext, typed: string): Promise<Profile> {
	const id = checkInput(typedSecureId, typed);
	if (id === store.value(account).secureId) {
		throw new AppError("invalid_input", { message: "That is your own Secure ID." });
	}
	const profile = await rest(profileBySecureId, { params: { id } });
	if (profile.secureId !== id || store.all(people).some((known) => isMixedUp(profile, known))) {
		throw new AppError("bad_response");
	}
	return profile;
}

/** Returns the id of the conversation to open. */
export async function addAndMessage(context: ActionContext, profile: Profile): Promise<string> {
	await context.store.transact((tx) => rememberProfiles(context, tx, [profile]));
	await setContact(context, profile.id, true);
	return startChat(context, profile.id);
}

/** Adds or deletes a contact. The chat and any block stay as they are. */
export async function setContact(
	{ rest, store }: ActionContext,
	userId: string,
	isContact: boolean,
): Promise<void> {
	await rest(isContact ? putContact : dropContact, { params: { userId } });
	await store.transact((tx) => tx.patch(people, userId, { isContact }));
}

export async function setBlocked(
	{ rest, store }: ActionContext,
	userId: string,
	isBlocked: boolean,
): Promise<void> {
	await rest(isBlocked ? putBlock : dropBlock, { params: { userId } });
	await store.transact((tx) => tx.patch(people, userId, { isBlocked }));
}

/** A blank nickname brings back the name that they chose. */
export async function setNickname(
	{ store }: ActionContext,
	userId: string,
	typed: string,
): Promise<void> {
	const nickname = hasVisibleText(typed) ? checkInput(displayName, typed) : undefined;
	await store.transact((tx) => {
		const profile = tx.get(people, userId)?.profile;
		if (profile) replaceProfile(tx, userId, { ...profile, nickname });
	});
}

/** Asks the server for someone's present name, picture and key. */
export async function refreshPerson(context: ActionContext, userId: string): Promise<void> {
	const profiles = await fetchProfiles(context, [userId]);
	await context.store.transact((tx) =>
		profiles.length > 0
			? rememberProfiles(context, tx, profiles)
			: replaceProfile(tx, userId, null),
	);
}

import { putReach } from "@alcove/protocol/contacts";
import { type Privacy, privacy } from "../stores/privacy";
import type { ActionContext } from "./context";

/** Only `contactsOnly` needs a connection, since it is the server that turns strangers away. */
export async function setPrivacy(
	{ rest, store }: ActionContext,
	name: keyof Privacy,
	isOn: boolean,
): Promise<void> {
	if (name === "contactsOnly") await rest(putReach, { body: { contactsOnly: isOn } });
	await store.transact((tx) => tx.set(privacy, { ...tx.value(privacy), [name]: isOn }));
}

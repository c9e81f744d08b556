import { savedValue } from "./engine/definitions";

export interface Account {
	id: string;
	secureId: string;
	/** Null until the profile is set up. */
	displayName: string | null;
	avatarKey: string | null;
}

/** Written when the store is made, so an open client never sees the blank one. */
export const account = savedValue<Account>("account", {
	id: "",
	secureId: "",
	displayName: null,
	avatarKey: null,
});

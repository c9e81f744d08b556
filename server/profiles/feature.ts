import {
	avatarByKey,
	patchProfile,
	profileBySecureId,
	profilesById,
} from "@alcove/protocol/profiles";
import { changeAccount } from "../accounts/changes";
import { type Feature, limited, route } from "../feature";
import { Refusal } from "../refusal";
import { discardUnusedAvatar, readAvatar, retireAvatar, storeAvatar } from "./avatars";
import { findProfiles, saveProfile } from "./queries";

const lookUp = route(profileBySecureId, async ({ database }, { params }) => {
	const [profile] = await findProfiles(database.db, "secure_id", [params.id]);
	if (!profile) throw new Refusal("unknown_user");
	return profile;
});

const save = route(patchProfile, async (services, { userId, body }) => {
	const avatarKey = body.avatar && (await storeAvatar(services, body.avatar));
	const news = { type: "profile_changed", userId } as const;
	try {
		return await changeAccount(services.mail, news, async (commit) => {
			if (avatarKey !== undefined) await retireAvatar(services, commit, userId);
			return saveProfile(commit.transaction.db, userId, body.displayName, avatarKey);
		});
	} catch (error) {
		if (avatarKey) await discardUnusedAvatar(services, avatarKey);
		throw error;
	}
});

export const profiles: Feature = {
	routes: [
		limited("lookUps", lookUp),
		limited("profileChanges", save),

		route(profilesById, async ({ database }, { body }) => ({
			profiles: await findProfiles(database.db, "id", body.ids),
		})),

		route(avatarByKey, async (services, { params }) => ({
			jpeg: await readAvatar(services, params.key),
		})),
	],
	eraseAccount: retireAvatar,
};

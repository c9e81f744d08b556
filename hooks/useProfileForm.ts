import { displayName as displayNameSchema } from "@alcove/protocol/text";
import { useState } from "react";
import { useClient } from "@/contexts/client";
import { useDevice } from "@/contexts/device";
import { type ProfileChange, saveProfile } from "@/src/actions/account";
import { account } from "@/src/stores/account";
import { profileDraft } from "@/src/stores/profile-draft";
import { useAction } from "./useAction";
import type { Attempt } from "./useAttempt";
import { useAvatarUri } from "./useAvatarUri";
import { useValue } from "./useValue";

export interface ProfileForm {
	displayName: string;
	avatarUri: string | null | undefined;
	nameProblem: string | undefined;
	setName(name: string): void;
	pickAvatar: Attempt<[]>;
	removeAvatar(): void;
	hasChanges: boolean;
	discard(): void;
	save: Attempt<[]>;
}

export function useProfileForm(onSaved?: () => void): ProfileForm {
	const client = useClient();
	const { avatarPicker } = useDevice();
	const saved = useValue(account);
	const savedUri = useAvatarUri(saved.avatarKey);
	const draft = useValue(profileDraft);
	const { avatar } = draft;
	const displayName = draft.displayName ?? saved.displayName ?? "";
	const [nameProblem, setNameProblem] = useState<string>();

	function edit(change: Partial<ProfileChange>): void {
		client.store.set(profileDraft, { ...client.store.value(profileDraft), ...change });
	}

	function discard(): void {
		setNameProblem(undefined);
		client.store.set(profileDraft, {});
	}

	const pickAvatar = useAction(async () => {
		const picked = await avatarPicker.pick();
		if (picked) edit({ avatar: picked });
	});
	const save = useAction(async () => {
		const problem = displayNameSchema.safeParse(displayName).error?.issues[0]?.message;
		if (problem) return setNameProblem(problem);
		await saveProfile(client, { displayName, avatar });
		discard();
		onSaved?.();
	});

	return {
		displayName,
		avatarUri: avatar === undefined ? savedUri : avatar && `data:image/jpeg;base64,${avatar}`,
		nameProblem,
		setName(name) {
			setNameProblem(undefined);
			edit({ displayName: name });
		},
		pickAvatar,
		removeAvatar: () => edit({ avatar: null }),
		hasChanges: Object.keys(draft).length > 0,
		discard,
		save,
	};
}

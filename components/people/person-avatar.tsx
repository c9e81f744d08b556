import type { ReactElement } from "react";
import { Avatar, type AvatarProps } from "@/components/ui/avatar";
import { useAvatarUri } from "@/hooks/useAvatarUri";

interface PersonAvatarProps extends Pick<AvatarProps, "size"> {
	/** Anyone's profile, or the user's own account. A deleted account has none. */
	profile:
		| { displayName: string | null; avatarKey: string | null; nickname?: string }
		| null
		| undefined;
}

export function PersonAvatar({ profile, size }: PersonAvatarProps): ReactElement {
	const uri = useAvatarUri(profile?.avatarKey);
	return <Avatar name={profile?.nickname ?? profile?.displayName ?? ""} uri={uri} size={size} />;
}

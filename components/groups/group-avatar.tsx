import type { ReactElement } from "react";
import { Avatar, type AvatarProps } from "@/components/ui/avatar";
import { useAvatarUri } from "@/hooks/useAvatarUri";
import { avatarKeyOf, type Group } from "@/src/stores/groups";

interface GroupAvatarProps extends Pick<AvatarProps, "size"> {
	group: Group;
}

/** Never initials, so that a group named after a person doesn't pass for them. */
export function GroupAvatar({ group, size }: GroupAvatarProps): ReactElement {
	return <Avatar name="" figure="people" uri={useAvatarUri(avatarKeyOf(group))} size={size} />;
}

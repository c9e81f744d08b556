import type { Profile } from "@alcove/protocol/profiles";
import type { ReactElement } from "react";
import { ProfileSummary } from "@/components/people/profile-summary";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useEnterChat } from "@/hooks/useEnterChat";
import { useRow } from "@/hooks/useRow";
import { addAndMessage } from "@/src/actions/contacts";
import { people } from "@/src/stores/people";

export function FoundProfile({ profile }: { profile: Profile }): ReactElement {
	const client = useClient();
	const enterChat = useEnterChat();
	const nickname = useRow(people, profile.id)?.profile?.nickname;
	const enter = useAction(async () => enterChat(await addAndMessage(client, profile)));
	useAnnouncement(`Found ${profile.displayName}`);
	return (
		<Card>
			<ProfileSummary profile={{ ...profile, nickname }} size="lg" />
			<Button label="Add & message" loading={enter.isBusy} onPress={enter.run} />
		</Card>
	);
}

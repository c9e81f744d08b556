import type { Profile } from "@alcove/protocol/profiles";
import type { ReactElement } from "react";
import { ProfileSummary } from "@/components/people/profile-summary";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useClient } from "@/contexts/client";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useEnterChat } from "@/hooks/useEnterChat";
import { addAndMessage } from "@/src/actions/contacts";

export function FoundProfile({ profile }: { profile: Profile }): ReactElement {
	const client = useClient();
	const enter = useEnterChat(() => addAndMessage(client, profile));
	useAnnouncement(`Found ${profile.displayName}`);
	return (
		<Card>
			<ProfileSummary profile={profile} size="lg" />
			<Button label="Add & message" loading={enter.isBusy} onPress={enter.run} />
		</Card>
	);
}

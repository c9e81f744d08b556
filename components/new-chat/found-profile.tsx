import type { Profile } from "@alcove/protocol/profiles";
import { formatSecureId } from "@alcove/protocol/secure-id";
import type { ReactElement } from "react";
import { NamePlate } from "@/components/people/name-plate";
import { PersonAvatar } from "@/components/people/person-avatar";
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
			<NamePlate
				avatar={<PersonAvatar profile={{ ...profile, nickname }} size="lg" />}
				name={nickname ?? profile.displayName}
				detail={formatSecureId(profile.secureId)}
			/>
			<Button label="Add & message" loading={enter.isBusy} onPress={enter.run} />
		</Card>
	);
}

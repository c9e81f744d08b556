import type { Profile } from "@alcove/protocol/profiles";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { FoundProfile } from "@/components/new-chat/found-profile";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { RowGroup } from "@/components/ui/row-group";
import { Spinner } from "@/components/ui/spinner";
import { useClient } from "@/contexts/client";
import type { Failure } from "@/contexts/feedback";
import { useAttempt } from "@/hooks/useAttempt";
import { isForThisServer, lookUpInviter } from "@/src/actions/invitations";
import { type Invitation, invitationFrom } from "@/src/text/invitation";
import { OtherServer } from "./other-server";

type Outcome = { profile: Profile } | { elsewhere: Invitation } | { failure: Failure };

/** Shows whom a link is from. Anyone can send a link, so opening one adds nobody. */
export function OpenedInvitation({ params }: { params: Record<string, unknown> }): ReactElement {
	const client = useClient();
	const [outcome, setOutcome] = useState<Outcome>();
	const open = useAttempt(
		async () => {
			const invitation = invitationFrom(params);
			if (!isForThisServer(client, invitation)) return setOutcome({ elsewhere: invitation });
			setOutcome({ profile: await lookUpInviter(client, invitation) });
		},
		(failure) => setOutcome({ failure }),
	);
	const openOnce = useEffectEvent(open.run);
	useEffect(() => openOnce(), []);

	if (!outcome) return <Spinner />;
	if ("elsewhere" in outcome) return <OtherServer invitation={outcome.elsewhere} />;
	if ("profile" in outcome) {
		return (
			<RowGroup note="Their key matches the invitation. To be sure who sent it, compare your safety number when you meet.">
				<FoundProfile profile={outcome.profile} />
			</RowGroup>
		);
	}
	const { message, isRetryable } = outcome.failure;
	return (
		<EmptyState icon="alert-circle" title="This invitation didn’t open" message={message}>
			{isRetryable && <Button label="Retry" loading={open.isBusy} onPress={open.run} />}
		</EmptyState>
	);
}

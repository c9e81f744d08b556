import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { type Invitation, invitationPath } from "@/src/text/invitation";
import { hostOf } from "@/src/text/server-address";

export function OtherServer({ invitation }: { invitation: Invitation }): ReactElement {
	const router = useRouter();
	const host = hostOf(invitation.serverUrl);
	return (
		<EmptyState
			icon="server"
			title="This invitation is for another server"
			message={`You need a profile on ${host} to answer it. If you go on, that server will see your IP address.`}
		>
			<Button
				label="Continue"
				onPress={() =>
					router.replace({
						pathname: "/profiles/add",
						params: { at: invitation.serverUrl, next: invitationPath(invitation) },
					})
				}
			/>
		</EmptyState>
	);
}

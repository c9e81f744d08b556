import type { ReactElement, ReactNode } from "react";
import { HoldBanner } from "@/components/people/hold-banner";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { setBlocked } from "@/src/actions/contacts";
import type { Person } from "@/src/stores/people";
import { StrangerBar } from "./stranger-bar";

interface PeerStandingProps {
	peer: Person | undefined;
	onShowInfo: () => void;
	/** The composer, shown only if the person can be written to. */
	children: ReactNode;
}

/** What the user should know or decide about the other person before writing. */
export function PeerStanding({ peer, onShowInfo, children }: PeerStandingProps): ReactElement {
	const client = useClient();
	const unblock = useAction((userId: string) => setBlocked(client, userId, false));

	if (!peer?.profile) {
		return (
			<Banner
				icon="person-remove"
				title="This account no longer exists"
				message="The chat stays on your phone, but you can’t write to it."
			/>
		);
	}
	if (peer.isBlocked) {
		return (
			<Banner icon="ban" title="You blocked this person" message="Nothing they send reaches you.">
				<Button
					label="Unblock"
					size="sm"
					loading={unblock.isBusy}
					onPress={() => unblock.run(peer.id)}
				/>
			</Banner>
		);
	}
	return (
		<>
			{peer.changedKey ? (
				<HoldBanner person={peer} onCompare={onShowInfo} />
			) : (
				!peer.isContact && <StrangerBar person={peer} secureId={peer.profile.secureId} />
			)}
			{children}
		</>
	);
}

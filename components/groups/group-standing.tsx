import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useClient } from "@/contexts/client";
import { useDerived } from "@/hooks/useDerived";
import { useHasLeft } from "@/hooks/useHasLeft";
import { useRow } from "@/hooks/useRow";
import { groups } from "@/src/stores/groups";
import { missedRosters } from "@/src/stores/missed-rosters";
import { distinctNameOf } from "@/src/stores/namesakes";
import { othersIn } from "@/src/stores/participants";
import { people } from "@/src/stores/people";

const TABLES = [groups, people];

export function ReadOnlyBanner(): ReactElement {
	return (
		<Banner
			icon="exit"
			title="You’re no longer in this group"
			message="The chat stays on your phone, but you can’t write to it."
		/>
	);
}

interface GroupStandingProps {
	groupId: string;
	/** The composer, shown only to a member. */
	children: ReactNode;
}

/** What the user should know or decide about a group before writing. */
export function GroupStanding({ groupId, children }: GroupStandingProps): ReactElement {
	const { store } = useClient();
	const router = useRouter();
	const heldId = useDerived(
		TABLES,
		(reader) => othersIn(reader, groupId).find(({ changedKey }) => changedKey)?.id,
	);
	const isBehind = useRow(missedRosters, groupId) !== undefined;
	if (useHasLeft(groupId)) return <ReadOnlyBanner />;
	return (
		<>
			{isBehind && (
				<Banner
					icon="time"
					title="Waiting for an admin"
					message="This phone missed a change to the group. Your messages go out once an admin has been online. If that doesn’t help, leave and ask to be added again."
				/>
			)}
			{heldId && (
				<Banner
					tone="warning"
					icon="shield"
					title="Your messages are on hold"
					message={`Someone could be posing as ${distinctNameOf(store, heldId)}. Compare the new safety number with them.`}
				>
					<Button label="Compare" size="sm" onPress={() => router.navigate(`/contact/${heldId}`)} />
				</Banner>
			)}
			{children}
		</>
	);
}

import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { acceptChangedKey } from "@/src/actions/safety";
import type { Person } from "@/src/stores/people";

interface HoldBannerProps {
	person: Person;
	/** Leads to the safety number, where it isn't already in sight. */
	onCompare?: () => void;
}

export function HoldBanner({ person, onCompare }: HoldBannerProps): ReactElement {
	const client = useClient();
	const accept = useAction(() => acceptChangedKey(client, person));
	return (
		<Banner
			tone="warning"
			icon="shield"
			title="Your messages are on hold"
			message="Someone could be posing as this person. Compare the new safety number with them before you accept it."
		>
			{onCompare && <Button label="Compare" size="sm" variant="secondary" onPress={onCompare} />}
			<Button label="Accept" size="sm" loading={accept.isBusy} onPress={accept.run} />
		</Banner>
	);
}

import type { ReactElement } from "react";
import type { IconName } from "@/components/ui/icon";
import { SwitchRow } from "@/components/ui/row";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useValue } from "@/hooks/useValue";
import { setPrivacy } from "@/src/actions/privacy";
import { type Privacy, privacy } from "@/src/stores/privacy";

/** The open profile's three switches, for a `RowGroup`. */
export function PrivacyRows(): ReactElement {
	return (
		<>
			<PrivacySwitch
				name="readReceipts"
				label="Read receipts"
				detail="If off, you don’t see theirs either."
				icon="checkmark-done"
			/>
			<PrivacySwitch
				name="typingIndicators"
				label="Typing indicators"
				detail="If off, you don’t see theirs either."
				icon="chatbubble-ellipses"
			/>
			<PrivacySwitch
				name="contactsOnly"
				label="Only contacts can reach me"
				detail="Nobody else can message you, call you or add you to a group."
				icon="hand-left"
			/>
		</>
	);
}

interface PrivacySwitchProps {
	name: keyof Privacy;
	label: string;
	detail: string;
	icon: IconName;
}

function PrivacySwitch({ name, ...row }: PrivacySwitchProps): ReactElement {
	const client = useClient();
	const change = useAction((isOn: boolean) => setPrivacy(client, name, isOn));
	const isWaitingForServer = change.isBusy && name === "contactsOnly";
	return (
		<SwitchRow
			{...row}
			value={useValue(privacy)[name]}
			disabled={isWaitingForServer}
			onChange={change.run}
		/>
	);
}

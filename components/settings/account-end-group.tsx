import { type ReactElement, useState } from "react";
import { type AccountEnd, AccountEndDialog } from "@/components/account/account-end-dialog";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";

export function AccountEndGroup(): ReactElement {
	const [ending, setEnding] = useState<AccountEnd>();
	return (
		<RowGroup
			label="Account"
			note="This account exists only on this phone. If you lose the phone, you lose the account."
		>
			<Row danger icon="log-out" label="Sign out" onPress={() => setEnding("signOut")} />
			<Row danger icon="trash" label="Delete account" onPress={() => setEnding("delete")} />
			{ending && <AccountEndDialog ending={ending} onClose={() => setEnding(undefined)} />}
		</RowGroup>
	);
}

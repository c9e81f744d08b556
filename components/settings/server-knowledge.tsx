import type { ReactElement } from "react";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useClient } from "@/contexts/client";
import { useCopy } from "@/hooks/useCopy";
import { hostOf } from "@/src/text/server-address";

const HIDDEN = [
	"What you write, and your photos, files and voice notes",
	"The sound and picture of your calls",
	"The names and photos of your groups",
	"Your PIN, nicknames and profile labels",
];

const SEEN = [
	"Your Secure ID, display name and photo",
	"Who your contacts are, whom you block, and who is in each chat",
	"When you send, read, type or call, and with whom",
	"The kind and rough size of each message",
	"Your IP address, which it doesn’t store",
];

export function ServerKnowledge(): ReactElement {
	const { serverUrl } = useClient();
	const copy = useCopy();
	return (
		<>
			<RowGroup>
				<Row
					icon="server"
					label={hostOf(serverUrl)}
					detail="Tap to copy its address"
					onPress={() => copy(serverUrl)}
				/>
			</RowGroup>
			<RowGroup label="It can’t see">
				{HIDDEN.map((fact) => (
					<Row key={fact} icon="lock-closed" label={fact} />
				))}
			</RowGroup>
			<RowGroup
				label="It can see"
				note="A dishonest server could hand you the wrong key for a new contact. Comparing safety numbers rules that out. Alcove’s encryption has had no outside audit."
			>
				{SEEN.map((fact) => (
					<Row key={fact} icon="eye" label={fact} />
				))}
			</RowGroup>
		</>
	);
}

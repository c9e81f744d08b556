import { type ReactElement, useState } from "react";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useClient } from "@/contexts/client";
import { useDevice } from "@/contexts/device";
import { useAction } from "@/hooks/useAction";
import { setGroupAvatar } from "@/src/actions/groups";
import type { Group } from "@/src/stores/groups";
import { RenameDialog } from "./rename-dialog";

export function AdminRows({ group }: { group: Group }): ReactElement {
	const client = useClient();
	const { avatarPicker } = useDevice();
	const [isRenaming, setRenaming] = useState(false);
	// Apart from picking, so that Retry doesn't ask for the photo again.
	const save = useAction((jpeg: string) => setGroupAvatar(client, group.id, jpeg));
	const pick = useAction(async () => {
		const jpeg = await avatarPicker.pick();
		if (jpeg) save.run(jpeg);
	});
	const remove = useAction(() => setGroupAvatar(client, group.id, null));

	return (
		<>
			<RowGroup>
				<Row label="Rename group" icon="pencil" onPress={() => setRenaming(true)} />
				<Row
					label={group.avatar ? "Change photo" : "Add photo"}
					icon="image"
					loading={pick.isBusy || save.isBusy}
					onPress={pick.run}
				/>
				{group.avatar && (
					<Row
						label="Remove photo"
						icon="close-circle"
						loading={remove.isBusy}
						onPress={remove.run}
					/>
				)}
			</RowGroup>
			{isRenaming && <RenameDialog group={group} onClose={() => setRenaming(false)} />}
		</>
	);
}

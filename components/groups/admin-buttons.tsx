import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { useClient } from "@/contexts/client";
import { useDevice } from "@/contexts/device";
import { useAction } from "@/hooks/useAction";
import { setGroupAvatar } from "@/src/actions/groups";
import type { Group } from "@/src/stores/groups";
import { space } from "@/theme";
import { RenameDialog } from "./rename-dialog";

export function AdminButtons({ group }: { group: Group }): ReactElement {
	const client = useClient();
	const { avatarPicker } = useDevice();
	const [question, setQuestion] = useState<"name" | "photo">();
	const close = (): void => setQuestion(undefined);
	// Apart from picking, so that Retry doesn't ask for the photo again.
	const save = useAction((jpeg: string) => setGroupAvatar(client, group.id, jpeg));
	const pick = useAction(async () => {
		const jpeg = await avatarPicker.pick();
		if (jpeg) save.run(jpeg);
	});

	return (
		<View style={styles.buttons}>
			<Button label="Rename" size="sm" variant="secondary" onPress={() => setQuestion("name")} />
			<Button
				label={group.avatar ? "Change photo" : "Add photo"}
				size="sm"
				variant="secondary"
				loading={pick.isBusy || save.isBusy}
				onPress={pick.run}
			/>
			{group.avatar && (
				<Button
					label="Remove photo"
					size="sm"
					variant="secondary"
					onPress={() => setQuestion("photo")}
				/>
			)}
			{question === "name" && <RenameDialog group={group} onClose={close} />}
			{question === "photo" && (
				<Dialog
					title="Remove the photo?"
					message="It will be gone for everyone in the group."
					confirm={{
						label: "Remove",
						danger: true,
						run: () => setGroupAvatar(client, group.id, null),
					}}
					onClose={close}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.sm },
});

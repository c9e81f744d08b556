import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { SwitchRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { useShell } from "@/contexts/shell";
import { useAction } from "@/hooks/useAction";
import { useProfiles } from "@/hooks/useProfiles";
import { checkInput } from "@/src/errors";
import { profileLabel, spareColor } from "@/src/shell/profile";
import { addProfile, switchProfile } from "@/src/shell/profile-actions";
import { isAddressOf, type ServerDetails } from "@/src/text/server-address";
import { ColorPicker } from "./color-picker";
import { LabelField } from "./label-field";
import { ProfileRow } from "./profile-row";
import { ServerFields } from "./server-fields";
import { useServerForm } from "./useServerForm";

interface AddProfileProps extends Partial<ServerDetails> {
	/** The route to open in the profile afterwards. */
	next?: string;
}

export function AddProfile({ next, ...given }: AddProfileProps): ReactElement {
	const shell = useShell();
	const { serverUrl } = shell.device;
	const profiles = useProfiles();
	const alreadyThere = profiles.filter(({ settings }) =>
		isAddressOf(settings.serverUrl, given.address),
	);
	const [label, setLabel] = useState("");
	const [color, setColor] = useState(() => spareColor(profiles));
	const [hasOwnServer, setOwnServer] = useState(Boolean(given.address) || !serverUrl);
	const server = useServerForm(given);

	const create = useAction(() => {
		const extras = { label: checkInput(profileLabel, label), color, next };
		return hasOwnServer || !serverUrl
			? server.join(extras)
			: addProfile(shell, { serverUrl, ...extras });
	});
	const reuse = useAction((id: string) => switchProfile(shell, id, next ?? "/"));

	return (
		<Screen
			title="Add profile"
			footer={<Button label="Create profile" loading={create.isBusy} onPress={create.run} />}
		>
			{alreadyThere.length > 0 && (
				<RowGroup label="Already on that server" note="Use one of these, or make another below.">
					{alreadyThere.map((profile) => (
						<ProfileRow key={profile.id} profile={profile} onPress={() => reuse.run(profile.id)} />
					))}
				</RowGroup>
			)}
			<LabelField value={label} onChange={setLabel} />
			<ColorPicker value={color} onChange={setColor} />
			{serverUrl ? (
				<RowGroup
					note={
						hasOwnServer
							? undefined
							: "The profile gets its own Secure ID, contacts and chats. The same PIN opens it."
					}
				>
					<SwitchRow
						icon="server"
						label="Use your own server"
						value={hasOwnServer}
						onChange={setOwnServer}
					/>
				</RowGroup>
			) : null}
			{hasOwnServer && <ServerFields form={server} />}
		</Screen>
	);
}

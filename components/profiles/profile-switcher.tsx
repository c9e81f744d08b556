import type { ReactElement, ReactNode } from "react";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useShell } from "@/contexts/shell";
import { useAction } from "@/hooks/useAction";
import { useProfiles } from "@/hooks/useProfiles";
import { switchProfile } from "@/src/shell/profile-actions";
import { ProfileRow } from "./profile-row";

interface ProfileSwitcherProps {
	onClose: () => void;
	children?: ReactNode;
}

export function ProfileSwitcher({ onClose, children }: ProfileSwitcherProps): ReactElement {
	const shell = useShell();
	const choose = useAction((id: string) => {
		onClose();
		return switchProfile(shell, id);
	});
	return (
		<Sheet title="Profiles" onClose={onClose}>
			<RowGroup>
				{useProfiles().map((profile) => (
					<ProfileRow key={profile.id} profile={profile} onPress={() => choose.run(profile.id)} />
				))}
			</RowGroup>
			{children}
		</Sheet>
	);
}

import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { useProfiles } from "@/hooks/useProfiles";
import { ProfileSwitcher } from "./profile-switcher";

/** The way out of a profile that has no chat list to show. */
export function OtherProfilesButton(): ReactElement | null {
	const [isOpen, setOpen] = useState(false);
	if (useProfiles().length < 2) return null;
	return (
		<>
			<Button label="Switch profile" variant="plain" size="sm" onPress={() => setOpen(true)} />
			{isOpen && <ProfileSwitcher onClose={() => setOpen(false)} />}
		</>
	);
}

import { type ReactElement, useState } from "react";
import { AccountEndDialog } from "@/components/account/account-end-dialog";
import { ProfileFields } from "@/components/account/profile-fields";
import { SecureIdCard } from "@/components/account/secure-id-card";
import { OtherProfilesButton } from "@/components/profiles/other-profiles-button";
import { Button } from "@/components/ui/button";
import { LargeHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useProfileForm } from "@/hooks/useProfileForm";
import { useProfiles } from "@/hooks/useProfiles";

export function ProfileSetup(): ReactElement {
	const form = useProfileForm();
	const hasOthers = useProfiles().length > 1;
	const [isDiscarding, setDiscarding] = useState(false);
	return (
		<Screen
			glow="faint"
			header={<LargeHeader title="Profile setup" />}
			footer={
				<>
					<Button label="Continue" loading={form.save.isBusy} onPress={form.save.run} />
					{hasOthers && (
						<Button
							label="Discard this profile"
							variant="plain"
							size="sm"
							onPress={() => setDiscarding(true)}
						/>
					)}
				</>
			}
		>
			<ProfileFields form={form} />
			<SecureIdCard />
			<OtherProfilesButton />
			{isDiscarding && <AccountEndDialog ending="delete" onClose={() => setDiscarding(false)} />}
		</Screen>
	);
}

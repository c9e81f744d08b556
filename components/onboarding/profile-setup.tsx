import type { ReactElement } from "react";
import { ProfileFields } from "@/components/account/profile-fields";
import { SecureIdCard } from "@/components/account/secure-id-card";
import { Button } from "@/components/ui/button";
import { LargeHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useProfileForm } from "@/hooks/useProfileForm";

export function ProfileSetup(): ReactElement {
	const form = useProfileForm();
	return (
		<Screen
			glow="full"
			header={<LargeHeader title="Profile setup" />}
			footer={<Button label="Continue" loading={form.save.isBusy} onPress={form.save.run} />}
		>
			<ProfileFields form={form} />
			<SecureIdCard />
		</Screen>
	);
}

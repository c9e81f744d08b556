import { useNavigation, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { ProfileFields } from "@/components/account/profile-fields";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useFeedback } from "@/contexts/feedback";
import { useProfileForm } from "@/hooks/useProfileForm";

export default function EditProfileRoute(): ReactElement {
	const router = useRouter();
	const navigation = useNavigation();
	const { toast } = useFeedback();
	const form = useProfileForm(() => {
		toast("Profile saved");
		if (navigation.isFocused()) router.back();
	});
	return (
		<Screen
			title="Edit profile"
			footer={
				<>
					<Button label="Save" loading={form.save.isBusy} onPress={form.save.run} />
					{form.hasChanges && (
						<Button label="Discard changes" variant="plain" size="sm" onPress={form.discard} />
					)}
				</>
			}
		>
			<ProfileFields form={form} />
		</Screen>
	);
}

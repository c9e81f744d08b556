import type { ReactElement } from "react";
import { NewPin } from "@/components/lock/new-pin";
import { ProfileSetup } from "@/components/onboarding/profile-setup";
import { Welcome } from "@/components/onboarding/welcome";
import { Screen } from "@/components/ui/screen";
import { ClientContext } from "@/contexts/client";
import { useShell } from "@/contexts/shell";
import { useObserved } from "@/hooks/useObserved";
import { useFrontProfile } from "@/hooks/useProfiles";
import { useValue } from "@/hooks/useValue";
import { account } from "@/src/stores/account";

interface ProfileGateProps {
	children: (profileId: string) => ReactElement;
}

/** Shows the first step of sign-up that is still to do, so that an interrupted one resumes. */
export function ProfileGate({ children }: ProfileGateProps): ReactElement {
	const { lock } = useShell();
	const { pin } = useObserved(lock.settings);
	const profile = useFrontProfile();

	if (!profile?.client) return <Welcome />;
	if (!pin) {
		return (
			<Screen glow="full">
				<NewPin title="Set PIN" onChosen={lock.setPin} />
			</Screen>
		);
	}
	return (
		<ClientContext key={profile.id} value={profile.client}>
			<OnceNamed>{children(profile.id)}</OnceNamed>
		</ClientContext>
	);
}

function OnceNamed({ children }: { children: ReactElement }): ReactElement {
	return useValue(account).displayName === null ? <ProfileSetup /> : children;
}

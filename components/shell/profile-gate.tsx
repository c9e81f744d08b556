import type { ReactElement } from "react";
import { AccountGone } from "@/components/account/account-gone";
import { ProfileTrouble } from "@/components/account/profile-trouble";
import { NewPin } from "@/components/lock/new-pin";
import { ProfileSetup } from "@/components/onboarding/profile-setup";
import { Welcome } from "@/components/onboarding/welcome";
import { ProfileFrame } from "@/components/profiles/profile-frame";
import { Screen } from "@/components/ui/screen";
import { ClientContext } from "@/contexts/client";
import { ProfileContext, useProfile } from "@/contexts/profile";
import { useShell } from "@/contexts/shell";
import { useObserved } from "@/hooks/useObserved";
import { useFrontProfile } from "@/hooks/useProfiles";
import { useValue } from "@/hooks/useValue";
import { account } from "@/src/stores/account";

interface GateProps {
	children: ReactElement;
}

/** Hands down the profile in front. Its key makes sure that no screen's state outlives a switch. */
export function ProfileGate({ children }: GateProps): ReactElement {
	const profile = useFrontProfile();
	if (!profile) return <Welcome />;
	return (
		<ProfileContext key={profile.id} value={profile}>
			<ProfileFrame>
				<OnceOpen>{children}</OnceOpen>
			</ProfileFrame>
		</ProfileContext>
	);
}

// These two show the first step that is still to do, so an interrupted sign-up resumes.
function OnceOpen({ children }: GateProps): ReactElement {
	const { lock } = useShell();
	const { pin } = useObserved(lock.settings);
	const { client, trouble } = useProfile();
	if (!client) return <ProfileTrouble trouble={trouble} />;
	if (!pin) {
		return (
			<Screen glow="full">
				<NewPin title="Set PIN" onChosen={lock.setPin} />
			</Screen>
		);
	}
	return (
		<ClientContext value={client}>
			<OnceNamed>{children}</OnceNamed>
			<AccountGone />
		</ClientContext>
	);
}

function OnceNamed({ children }: GateProps): ReactElement {
	return useValue(account).displayName === null ? <ProfileSetup /> : children;
}

import type { ReactElement } from "react";
import { Chats } from "@/components/chats/chats";
import { MyCodeButton } from "@/components/invitations/my-code-button";
import { ConnectionBanner } from "@/components/navigation/connection-banner";
import { ProfilesButton } from "@/components/profiles/profiles-button";
import { LargeHeader } from "@/components/ui/header";
import { ScreenFrame } from "@/components/ui/screen";

export default function ChatsRoute(): ReactElement {
	return (
		<ScreenFrame glow="faint">
			<LargeHeader
				title="Chats"
				actions={
					<>
						<MyCodeButton />
						<ProfilesButton />
					</>
				}
			/>
			<ConnectionBanner />
			<Chats />
		</ScreenFrame>
	);
}

import type { ReactElement } from "react";
import { ConnectionBanner } from "@/components/navigation/connection-banner";
import { ContactList } from "@/components/new-chat/contact-list";
import { LookUpForm } from "@/components/new-chat/look-up-form";
import { OtherWays } from "@/components/new-chat/other-ways";
import { Header } from "@/components/ui/header";
import { AboveKeyboard, ScreenFrame } from "@/components/ui/screen";

export default function NewChatRoute(): ReactElement {
	return (
		<ScreenFrame>
			<Header title="New chat" />
			<ConnectionBanner />
			<AboveKeyboard>
				<ContactList
					header={
						<>
							<LookUpForm />
							<OtherWays />
						</>
					}
				/>
			</AboveKeyboard>
		</ScreenFrame>
	);
}

import type { ReactElement } from "react";
import { ChatList } from "@/components/chats/chat-list";
import { ConnectionBanner } from "@/components/navigation/connection-banner";
import { LargeHeader } from "@/components/ui/header";
import { ScreenFrame } from "@/components/ui/screen";

export default function ChatsRoute(): ReactElement {
	return (
		<ScreenFrame glow="faint">
			<LargeHeader title="Chats" />
			<ConnectionBanner />
			<ChatList />
		</ScreenFrame>
	);
}

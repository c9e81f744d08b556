import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ForwardPicker } from "@/components/forward/forward-picker";
import { Header } from "@/components/ui/header";
import { AboveKeyboard, ScreenFrame } from "@/components/ui/screen";

export default function ForwardRoute(): ReactElement {
	const { chat, message } = useLocalSearchParams<{ chat: string; message: string }>();
	return (
		<ScreenFrame>
			<Header title="Forward to" />
			<AboveKeyboard>
				<ForwardPicker message={{ conversationId: chat, id: message }} />
			</AboveKeyboard>
		</ScreenFrame>
	);
}

import { useNavigation, useRouter } from "expo-router";

/** Opens a conversation with only the tabs behind it. */
export function useEnterChat(): (conversationId: string) => void {
	const router = useRouter();
	const navigation = useNavigation();
	return (conversationId) => {
		// The user may have gone back while the server was answering.
		if (!navigation.isFocused()) return;
		if (router.canDismiss()) router.dismissAll();
		router.navigate(`/chat/${conversationId}`);
	};
}

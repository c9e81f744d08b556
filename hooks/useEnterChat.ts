import { useNavigation, useRouter } from "expo-router";
import { useAction } from "./useAction";
import type { Attempt } from "./useAttempt";

/** Replaces this screen with the conversation whose id `prepare` gives. */
export function useEnterChat(prepare: () => Promise<string>): Attempt<[]> {
	const router = useRouter();
	const navigation = useNavigation();
	return useAction(async () => {
		const id = await prepare();
		// The user may have gone back while the server was answering.
		if (navigation.isFocused()) router.replace(`/chat/${id}`);
	});
}

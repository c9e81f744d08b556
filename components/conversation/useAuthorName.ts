import { useClient } from "@/contexts/client";
import { useNamingText } from "@/hooks/useNamingText";
import { distinctNameOf } from "@/src/stores/namesakes";

export function useAuthorName(userId: string | undefined): string {
	const { identity } = useClient();
	return useNamingText((reader) =>
		userId === identity.id ? "You" : distinctNameOf(reader, userId ?? ""),
	);
}

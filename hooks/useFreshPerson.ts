import { useEffect } from "react";
import { useClient } from "@/contexts/client";
import { refreshPerson } from "@/src/actions/contacts";
import { type Person, people } from "@/src/stores/people";
import { useIsOnline } from "./useIsOnline";
import { useRow } from "./useRow";

/** Someone already known, whose name, picture and key are checked against the server. */
export function useFreshPerson(userId: string | null): Person | undefined {
	const client = useClient();
	const person = useRow(people, userId);
	const canRefresh = useIsOnline() && person !== undefined;
	useEffect(() => {
		if (userId && canRefresh)
			client.tasks.detach("refreshing a profile", refreshPerson(client, userId));
	}, [client, userId, canRefresh]);
	return person;
}

import { useLocalSearchParams, useRouter } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { AddProfile } from "@/components/profiles/add-profile";
import { linkParams } from "@/components/profiles/link-params";
import { useClient } from "@/contexts/client";
import { useFeedback } from "@/contexts/feedback";
import { hostOf, isAddressOf } from "@/src/text/server-address";

/** Where a team's link leads. */
export default function JoinRoute(): ReactElement | null {
	const router = useRouter();
	const { toast } = useFeedback();
	const { serverUrl } = useClient();
	const given = linkParams.parse(useLocalSearchParams());
	const hasJoined = isAddressOf(serverUrl, given.address);

	useEffect(() => {
		if (!hasJoined) return;
		toast(`This profile is on ${hostOf(serverUrl)}`);
		router.dismissTo("/");
	}, [hasJoined, router, toast, serverUrl]);

	return hasJoined ? null : <AddProfile key={given.address} {...given} />;
}

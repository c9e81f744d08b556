import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AddProfile } from "@/components/profiles/add-profile";
import { linkParams } from "@/components/profiles/link-params";

export default function AddProfileRoute(): ReactElement {
	const given = linkParams.parse(useLocalSearchParams());
	return <AddProfile key={given.address} {...given} />;
}

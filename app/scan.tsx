import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ScanToAdd } from "@/components/invitations/scan-to-add";
import { ScanToVerify } from "@/components/invitations/scan-to-verify";
import { Screen } from "@/components/ui/screen";
import { useRow } from "@/hooks/useRow";
import { people } from "@/src/stores/people";

export default function ScanRoute(): ReactElement {
	const { verify } = useLocalSearchParams<{ verify?: string }>();
	const person = useRow(people, verify);
	return (
		<Screen title="Scan a code">{person ? <ScanToVerify person={person} /> : <ScanToAdd />}</Screen>
	);
}

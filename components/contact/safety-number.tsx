import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { HoldBanner } from "@/components/people/hold-banner";
import { Card } from "@/components/ui/card";
import { LinkRow, SwitchRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { clearVerified, markVerified, safetyNumberWith } from "@/src/actions/safety";
import { latestKeyOf, type Person } from "@/src/stores/people";
import { inChunks } from "@/src/support/lists";
import { radius, space, typography } from "@/theme";

/** Four groups to a line, which large text breaks evenly into two. */
function setOut(groups: string[]): string {
	const pairs = inChunks(groups, 2).map((pair) => pair.join("\u00A0\u00A0"));
	return inChunks(pairs, 2)
		.map((line) => line.join("  "))
		.join("\n");
}

export function SafetyNumber({ person }: { person: Person }): ReactElement | null {
	const client = useClient();
	const router = useRouter();
	const verify = useAction((isVerified: boolean) =>
		isVerified
			? markVerified(client, { id: person.id, publicKey: latestKeyOf(person) })
			: clearVerified(client, person.id),
	);
	const groups = safetyNumberWith(client, person);
	if (!groups) return null;
	return (
		<>
			{person.changedKey ? <HoldBanner person={person} /> : null}
			<RowGroup
				label="Safety number"
				note="Compare it with the one on their phone, in person if you can. If they match, nobody is between you."
			>
				<Card style={styles.card}>
					<Text variant="code" centered selectable style={styles.digits}>
						{setOut(groups)}
					</Text>
				</Card>
				<LinkRow
					label="Scan their code"
					icon="scan"
					onPress={() => router.navigate(`/scan?verify=${person.id}`)}
				/>
				<SwitchRow
					label="Verified"
					icon="shield-checkmark"
					value={person.isVerified === true}
					onChange={verify.run}
				/>
			</RowGroup>
		</>
	);
}

const styles = StyleSheet.create({
	card: { paddingHorizontal: space.sm, borderRadius: radius.sm },
	digits: { fontSize: typography.body.fontSize, letterSpacing: 0.3 },
});

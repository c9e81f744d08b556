import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { Spinner } from "@/components/ui/spinner";
import type { Timeline } from "@/src/stores/timeline";
import { space } from "@/theme";
import { Notice } from "./notice";

const ASSURANCE = "This chat is end-to-end encrypted. Nobody outside it can read it.";

/** What stands above the oldest message in memory. */
export function HistoryStart({ timeline }: { timeline: Timeline }): ReactElement {
	if (timeline.hasOlder) {
		return (
			<View style={styles.loading}>
				<Spinner />
			</View>
		);
	}
	if (timeline.items.length > 0) return <Notice icon="lock-closed" text={ASSURANCE} />;
	return <EmptyState icon="lock-closed" title="No messages yet" message={ASSURANCE} />;
}

const styles = StyleSheet.create({ loading: { padding: space.lg } });

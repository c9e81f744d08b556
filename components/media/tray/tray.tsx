import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useAction } from "@/hooks/useAction";
import { useRow } from "@/hooks/useRow";
import { isPhotoAsDocument, removeFromTray, turnIntoPhotos } from "@/src/actions/tray";
import { trays } from "@/src/stores/tray";
import { space } from "@/theme";
import { useDesk } from "../useDesk";
import { TrayTile } from "./tray-tile";

/** What the next Send will send, above the composer. */
export function Tray({ conversationId }: { conversationId: string }): ReactElement | null {
	const desk = useDesk(conversationId);
	const items = useRow(trays, conversationId);
	const convert = useAction(() => turnIntoPhotos(desk));
	if (!items) return null;
	return (
		<>
			{items.some(isPhotoAsDocument) && (
				<Banner
					icon="location"
					tone="warning"
					title="This goes with its metadata"
					message="As a document, a photo can tell where and when it was taken."
				>
					<Button label="Send as photo" size="sm" loading={convert.isBusy} onPress={convert.run} />
				</Banner>
			)}
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="handled"
				showsHorizontalScrollIndicator={false}
				style={styles.strip}
				contentContainerStyle={styles.tiles}
			>
				{items.map((item) => (
					<TrayTile key={item.uri} item={item} onRemove={() => removeFromTray(desk, item)} />
				))}
			</ScrollView>
		</>
	);
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 }, tiles: { gap: space.sm } });

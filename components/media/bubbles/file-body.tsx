import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { BodyProps } from "@/components/conversation/bodies/body-props";
import { TextBody } from "@/components/conversation/bodies/text-body";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { hasFile } from "@/src/stores/attachments";
import { space } from "@/theme";
import type { FileBodyProps } from "./bubble-part";
import { DocumentCard } from "./document-card";
import { PhotoCard } from "./photo-card";
import { useTransfer } from "./useTransfer";
import { VoiceCard } from "./voice-card";

/** What the bubble of a photo, a document or a voice note holds. */
export function FileBody({ message, ...rest }: BodyProps): ReactElement | null {
	return hasFile(message) ? <Contents message={message} {...rest} /> : null;
}

function Contents(bubble: FileBodyProps): ReactElement {
	const { body } = bubble.message;
	const { control, problem } = useTransfer(bubble.message);
	const warning = bubble.isOwn ? "onInk" : "danger";
	return (
		<View style={styles.contents}>
			{body.type === "image" && <PhotoCard {...bubble} photo={body} transfer={control} />}
			{body.type === "file" && <DocumentCard {...bubble} name={body.name} transfer={control} />}
			{body.type === "voice" && <VoiceCard {...bubble} note={body} transfer={control} />}
			{problem ? (
				<View style={styles.problem}>
					<Icon name="alert-circle" size="sm" color={warning} />
					<Text variant="note" color={warning} style={styles.words}>
						{problem}
					</Text>
				</View>
			) : null}
			{"text" in body && body.text ? <TextBody {...bubble} /> : null}
		</View>
	);
}

const styles = StyleSheet.create({
	contents: { gap: space.sm, paddingBottom: space.xxs },
	problem: { flexDirection: "row", gap: space.xs },
	words: { flex: 1 },
});

import { MAX_TEXT_LENGTH, textLength } from "@alcove/protocol/text";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useDraft } from "@/hooks/useDraft";
import { sendText } from "@/src/actions/messages";
import { space } from "@/theme";
import { ComposerInput } from "./composer-input";
import { LengthNote } from "./length-note";

interface ComposerProps {
	conversationId: string;
	onSent: () => void;
}

export function Composer({ conversationId, onSent }: ComposerProps): ReactElement {
	const client = useClient();
	const [text, setText] = useDraft(conversationId);
	const length = textLength(text.trim());
	const canSend = length > 0 && length <= MAX_TEXT_LENGTH;

	const send = useAction(async () => {
		await sendText(client, conversationId, text);
		// What was typed while the message was being stored stays.
		setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
		onSent();
	});

	function edit(typed: string): void {
		setText(typed);
		client.typing.report(conversationId, typed !== "");
	}

	return (
		<View style={styles.composer}>
			<LengthNote length={length} />
			<View style={styles.controls}>
				<ComposerInput value={text} onChangeText={edit} onSubmit={canSend ? send.run : undefined} />
				<IconButton
					label="Send"
					icon="arrow-up"
					variant="primary"
					size="md"
					disabled={!canSend}
					onPress={send.run}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	composer: { gap: space.xs },
	controls: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
});

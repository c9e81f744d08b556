import { MAX_TEXT_LENGTH, textLength } from "@alcove/protocol/text";
import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";
import { TimerBadge } from "@/components/disappearing/timer-badge";
import { IconButton } from "@/components/ui/icon-button";
import { space } from "@/theme";
import { ComposerInput } from "./composer-input";
import { ComposerSubject } from "./composer-subject";
import { LengthNote } from "./length-note";
import type { MessageControls } from "./message-controls";
import { useComposition } from "./useComposition";

export type ComposerHandle = Pick<MessageControls, "reply" | "edit">;

interface ComposerProps {
	conversationId: string;
	onSent: () => void;
	ref: Ref<ComposerHandle>;
}

export function Composer({ conversationId, onSent, ref }: ComposerProps): ReactElement {
	const inputRef = useRef<TextInput>(null);
	const composition = useComposition(conversationId, onSent);
	const { text, subject, type, submit } = composition;
	const isEditing = subject?.intent === "edit";
	const length = textLength(text.trim());
	const canSubmit = length > 0 && length <= MAX_TEXT_LENGTH;

	// A frame later, because a menu that is closing still holds the focus.
	const focus = (): void => void requestAnimationFrame(() => inputRef.current?.focus());
	useImperativeHandle(ref, () => ({
		reply(message) {
			composition.reply(message);
			focus();
		},
		edit(message) {
			composition.edit(message);
			focus();
		},
	}));

	return (
		<View style={styles.composer}>
			{subject && <ComposerSubject {...subject} onCancel={composition.dropSubject} />}
			<LengthNote length={length} />
			<View style={styles.controls}>
				<ComposerInput
					ref={inputRef}
					value={text}
					onChangeText={type}
					onSubmit={canSubmit ? submit : undefined}
				>
					{!isEditing && <TimerBadge conversationId={conversationId} />}
				</ComposerInput>
				<IconButton
					label={isEditing ? "Save" : "Send"}
					icon={isEditing ? "checkmark" : "arrow-up"}
					variant="primary"
					size="md"
					disabled={!canSubmit}
					onPress={submit}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	composer: { gap: space.sm },
	controls: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
});

import { MAX_TEXT_LENGTH, textLength } from "@alcove/protocol/text";
import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";
import { TimerBadge } from "@/components/disappearing/timer-badge";
import { RecorderRow } from "@/components/media/recorder/recorder-row";
import { AttachButton } from "@/components/media/tray/attach-button";
import { Tray } from "@/components/media/tray/tray";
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
	const { text, subject, hasFiles, type, submit } = composition;
	const isEditing = subject?.intent === "edit";
	const length = textLength(text.trim());
	const hasContent = length > 0 || hasFiles;
	const canSubmit = hasContent && length <= MAX_TEXT_LENGTH;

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

	const sendButton = (
		<IconButton
			label={isEditing ? "Save" : "Send"}
			icon={isEditing ? "checkmark" : "arrow-up"}
			variant="primary"
			size="md"
			disabled={!canSubmit}
			loading={hasFiles && composition.isSubmitting}
			onPress={submit}
		/>
	);

	return (
		<View style={styles.composer}>
			{subject && <ComposerSubject {...subject} onCancel={composition.dropSubject} />}
			<LengthNote length={length} />
			{!isEditing && <Tray conversationId={conversationId} />}
			<RecorderRow
				{...composition.posting}
				sendButton={hasContent || isEditing ? sendButton : null}
			>
				{!isEditing && <AttachButton conversationId={conversationId} />}
				<ComposerInput
					ref={inputRef}
					value={text}
					onChangeText={type}
					onSubmit={canSubmit ? submit : undefined}
				>
					{!isEditing && <TimerBadge conversationId={conversationId} />}
				</ComposerInput>
			</RecorderRow>
		</View>
	);
}

const styles = StyleSheet.create({
	composer: { gap: space.sm },
});

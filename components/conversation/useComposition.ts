import { useDesk } from "@/components/media/useDesk";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useDraft } from "@/hooks/useDraft";
import { useRow } from "@/hooks/useRow";
import { draftReply } from "@/src/actions/drafts";
import { editMessage, sendText } from "@/src/actions/messages";
import { sendTray } from "@/src/actions/tray";
import { editDrafts, replyDrafts } from "@/src/stores/drafts";
import { type Message, type MessageRef, messageKey } from "@/src/stores/messages";
import { shownMessages } from "@/src/stores/timeline";
import { trays } from "@/src/stores/tray";

/** The message that the composer's text is about. */
export interface Subject {
	intent: "reply" | "edit";
	message: MessageRef;
}

interface Composition {
	text: string;
	subject: Subject | undefined;
	type(text: string): void;
	/** Files wait on the tray, and the text is their caption. */
	hasFiles: boolean;
	isSubmitting: boolean;
	submit(): void;
	reply(message: Message): void;
	edit(message: Message): void;
	dropSubject(): void;
	/** For the controls that send something other than text. */
	posting: { conversationId: string; replyTo: string | undefined; onSent(): void };
}

type Editing = { message: MessageRef; text: string } | undefined;

/** Outlasts leaving the chat and the lock, but not its message. */
function useEditing(conversationId: string): [Editing, (editing: Editing) => void] {
	const { store } = useClient();
	const draft = useRow(editDrafts, conversationId);
	const message = useRow(shownMessages, draft && messageKey({ conversationId, id: draft.id }));
	return [
		draft && message?.body.type === "text" ? { message, text: draft.text } : undefined,
		(next) =>
			store.put(editDrafts, conversationId, next && { id: next.message.id, text: next.text }),
	];
}

/** What is being written. An edit borrows the input, and the draft comes back after it. */
export function useComposition(conversationId: string, onPosted: () => void): Composition {
	const client = useClient();
	const [draft, setDraft] = useDraft(conversationId);
	const [editing, setEditing] = useEditing(conversationId);
	const replyTo = useRow(replyDrafts, conversationId);
	const desk = useDesk(conversationId);
	const hasFiles = useRow(trays, conversationId) !== undefined && !editing;
	const quote = useAction((id?: string) => draftReply(client, conversationId, id));

	function onSent(): void {
		if (replyTo) quote.run(undefined);
		onPosted();
	}

	const submit = useAction(async () => {
		if (editing) {
			await editMessage(client, editing.message, editing.text);
			return setEditing(undefined);
		}
		if (!hasFiles) await sendText(client, conversationId, draft, { replyTo });
		else if (!(await sendTray(desk, draft, { replyTo }))) return;
		// What was typed while the message was being stored stays.
		setDraft((current) => (current.startsWith(draft) ? current.slice(draft.length) : current));
		onSent();
	});

	function subjectOf(): Subject | undefined {
		if (editing) return { intent: "edit", message: editing.message };
		return replyTo ? { intent: "reply", message: { conversationId, id: replyTo } } : undefined;
	}

	return {
		text: editing?.text ?? draft,
		subject: subjectOf(),
		type(text) {
			if (editing) return setEditing({ ...editing, text });
			setDraft(text);
			client.typing.report(conversationId, text !== "");
		},
		hasFiles,
		isSubmitting: submit.isBusy,
		submit: submit.run,
		reply({ id }) {
			setEditing(undefined);
			quote.run(id);
		},
		edit(message) {
			if (message.body.type === "text") setEditing({ message, text: message.body.text });
		},
		dropSubject: () => (editing ? setEditing(undefined) : quote.run(undefined)),
		posting: { conversationId, replyTo, onSent },
	};
}

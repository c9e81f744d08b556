import { type ReactElement, useState } from "react";
import { BlockDialog } from "@/components/people/block-dialog";
import { Dialog } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useValue } from "@/hooks/useValue";
import { setBlocked, setContact } from "@/src/actions/contacts";
import { nameOf, type Person } from "@/src/stores/people";
import { privacy } from "@/src/stores/privacy";

export function ContactActions({ person }: { person: Person }): ReactElement | null {
	const client = useClient();
	const { contactsOnly } = useValue(privacy);
	const [question, setQuestion] = useState<"block" | "delete">();
	const add = useAction(() => setContact(client, person.id, true));
	const unblock = useAction(() => setBlocked(client, person.id, false));
	const close = (): void => setQuestion(undefined);
	if (!person.profile) return null;

	return (
		<>
			<RowGroup>
				{!person.isContact && (
					<Row label="Add contact" icon="person-add" loading={add.isBusy} onPress={add.run} />
				)}
				{person.isBlocked ? (
					<Row label="Unblock" icon="ban" loading={unblock.isBusy} onPress={unblock.run} />
				) : (
					<Row label="Block" icon="ban" danger onPress={() => setQuestion("block")} />
				)}
				{person.isContact && (
					<Row label="Delete contact" icon="trash" danger onPress={() => setQuestion("delete")} />
				)}
			</RowGroup>
			{question === "block" && <BlockDialog person={person} onClose={close} />}
			{question === "delete" && (
				<Dialog
					title={`Delete ${nameOf(person)} from your contacts?`}
					message={`Your chat stays, and they ${person.isBlocked || contactsOnly ? "can’t" : "can still"} write to you.`}
					confirm={{
						label: "Delete",
						danger: true,
						run: () => setContact(client, person.id, false),
					}}
					onClose={close}
				/>
			)}
		</>
	);
}

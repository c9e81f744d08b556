import type { ReactElement } from "react";
import { useAuthorName } from "@/components/conversation/useAuthorName";
import { PersonAvatar } from "@/components/people/person-avatar";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useRow } from "@/hooks/useRow";
import { useValue } from "@/hooks/useValue";
import { account } from "@/src/stores/account";
import type { Message } from "@/src/stores/messages";
import { people } from "@/src/stores/people";
import { type Reactor, reactorsOf } from "./reactors";

interface ReactionsSheetProps {
	message: Message;
	/** Takes back the user's own reaction. */
	onRemove?: () => void;
	onClose: () => void;
}

export function ReactionsSheet({ message, onRemove, onClose }: ReactionsSheetProps): ReactElement {
	return (
		<Sheet title="Reactions" onClose={onClose}>
			<RowGroup>
				{reactorsOf(message).map((reactor) => (
					<ReactorRow key={reactor.userId} {...reactor} onRemove={onRemove} />
				))}
			</RowGroup>
		</Sheet>
	);
}

function ReactorRow({
	userId,
	emoji,
	onRemove,
}: Reactor & Pick<ReactionsSheetProps, "onRemove">): ReactElement {
	const own = useValue(account);
	const person = useRow(people, userId);
	const name = useAuthorName(userId);
	const isOwn = userId === own.id;
	const onPress = isOwn ? onRemove : undefined;
	return (
		<Row
			label={name}
			detail={onPress && "Tap to remove"}
			leading={<PersonAvatar profile={isOwn ? own : person?.profile} size="sm" />}
			trailing={<Text variant="heading">{emoji}</Text>}
			onPress={onPress}
		/>
	);
}

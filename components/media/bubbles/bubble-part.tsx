import type { ReactElement } from "react";
import type { BodyProps } from "@/components/conversation/bodies/body-props";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { useSpokenActions } from "@/hooks/useSpokenActions";
import type { FileMessage } from "@/src/stores/attachments";

export interface FileBodyProps extends BodyProps {
	message: FileMessage;
}

/** A control inside a bubble. It hides the bubble from a long press and a screen reader, so it offers the menu too. */
export function BubblePart({
	message,
	isOwn: _,
	...touchable
}: FileBodyProps & TouchableProps): ReactElement {
	return <Touchable {...useSpokenActions(message, touchable.onLongPress)} {...touchable} />;
}

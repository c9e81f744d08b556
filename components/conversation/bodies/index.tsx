import type { ComponentType } from "react";
import { FileBody } from "@/components/media/bubbles/file-body";
import type { PostBody } from "@/src/stores/messages";
import type { BodyProps } from "./body-props";
import { PlaceholderBody } from "./placeholder-body";
import { TextBody } from "./text-body";

/** What a bubble holds, by the type of its message. */
export const BODIES: Record<PostBody["type"], ComponentType<BodyProps>> = {
	text: TextBody,
	image: FileBody,
	file: FileBody,
	voice: FileBody,
	retracted: (props) => <PlaceholderBody icon="ban" {...props} />,
	unreadable: (props) => <PlaceholderBody icon="alert-circle" {...props} />,
	unsupported: (props) => <PlaceholderBody icon="arrow-up-circle" {...props} />,
};

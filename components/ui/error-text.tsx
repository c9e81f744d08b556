import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Text } from "./text";

interface ErrorTextProps {
	message: string;
	centered?: boolean;
	style?: StyleProp<TextStyle>;
}

export function ErrorText({ message, ...rest }: ErrorTextProps): ReactElement {
	useAnnouncement(message);
	return (
		<Text role="alert" variant="detail" color="danger" {...rest}>
			{message}
		</Text>
	);
}

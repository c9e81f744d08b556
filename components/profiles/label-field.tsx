import type { ReactElement } from "react";
import { TextField } from "@/components/ui/text-field";
import { profileLabel } from "@/src/shell/profile";

interface LabelFieldProps {
	value: string;
	onChange: (label: string) => void;
}

export function LabelField({ value, onChange }: LabelFieldProps): ReactElement {
	return (
		<TextField
			label="Label"
			hint="Such as Work or Personal. Only you see the label and the colour."
			error={profileLabel.safeParse(value).error?.issues[0]?.message}
			value={value}
			onChangeText={onChange}
			autoComplete="off"
			enterKeyHint="done"
		/>
	);
}

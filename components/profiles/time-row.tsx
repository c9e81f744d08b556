import { minutesInDay } from "date-fns/constants";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { clockTime } from "@/src/text/times";

const STEP_MINUTES = 30;

interface TimeRowProps {
	label: string;
	/** After midnight. */
	minutes: number;
	onChange: (minutes: number) => void;
}

export function TimeRow({ label, minutes, onChange }: TimeRowProps): ReactElement {
	const move = (by: number): void => onChange((minutes + by + minutesInDay) % minutesInDay);
	// Any date without a change of the clocks will do.
	const time = clockTime(new Date(2001, 0, 1, 0, minutes).getTime());
	return (
		<Row
			label={`${label} ${time}`}
			trailing={
				<>
					<IconButton
						label={`${label}: earlier`}
						icon="remove"
						onPress={() => move(-STEP_MINUTES)}
					/>
					<IconButton label={`${label}: later`} icon="add" onPress={() => move(STEP_MINUTES)} />
				</>
			}
		/>
	);
}

import { type ReactElement, useState } from "react";
import { SwitchRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useFeedback } from "@/contexts/feedback";
import { useProfile } from "@/contexts/profile";
import { useShell } from "@/contexts/shell";
import type { AppError } from "@/src/errors";
import { profileLabel } from "@/src/shell/profile";
import type { ProfileSettings } from "@/src/shell/records";
import { ColorPicker } from "./color-picker";
import { LabelField } from "./label-field";
import { TimeRow } from "./time-row";

const NIGHT = { from: 22 * 60, until: 7 * 60 };

export function ProfileOptions(): ReactElement {
	const { profiles } = useShell();
	const { reportFailure } = useFeedback();
	const { id, settings } = useProfile();
	const { quietHours } = settings;
	const [label, setLabel] = useState(settings.label ?? "");

	// Not `useAction`, which would drop a keystroke that came while the one before was being saved.
	function save(change: Partial<ProfileSettings>): void {
		profiles
			.update(id, change)
			.catch((error: AppError) => reportFailure(error, () => save(change)));
	}

	function relabel(typed: string): void {
		setLabel(typed);
		const { success, data } = profileLabel.safeParse(typed);
		if (success) save({ label: data });
	}

	return (
		<>
			<LabelField value={label} onChange={relabel} />
			<ColorPicker value={settings.color} onChange={(color) => save({ color })} />
			<RowGroup
				label="Quiet"
				note="While this profile is quiet, messages arrive without a notification and calls become missed calls. Nobody is told."
			>
				<SwitchRow
					icon="pause"
					label="Pause this profile"
					value={settings.isPaused}
					onChange={(isPaused) => save({ isPaused })}
				/>
				<SwitchRow
					icon="moon"
					label="Quiet hours"
					detail="Every day, by this phone’s clock."
					value={quietHours !== null}
					onChange={(isOn) => save({ quietHours: isOn ? NIGHT : null })}
				/>
				{quietHours && (
					<>
						<TimeRow
							label="From"
							minutes={quietHours.from}
							onChange={(from) => save({ quietHours: { ...quietHours, from } })}
						/>
						<TimeRow
							label="Until"
							minutes={quietHours.until}
							onChange={(until) => save({ quietHours: { ...quietHours, until } })}
						/>
					</>
				)}
			</RowGroup>
		</>
	);
}

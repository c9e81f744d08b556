import { type ReactElement, useState } from "react";
import { RadioRow } from "@/components/ui/choice-rows";
import { LinkRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { usePreference } from "@/hooks/usePreference";
import { RouteRow } from "./route-row";

const APPEARANCES = [
	{ value: "system", label: "Automatic", icon: "contrast" },
	{ value: "light", label: "Light", icon: "sunny" },
	{ value: "dark", label: "Dark", icon: "moon" },
] as const;

export function AboutGroup(): ReactElement {
	const appearance = usePreference("appearance");
	const [isChoosing, setChoosing] = useState(false);
	return (
		<RowGroup label="App">
			<LinkRow
				icon="contrast"
				label="Appearance"
				value={APPEARANCES.find(({ value }) => value === appearance.value)?.label}
				onPress={() => setChoosing(true)}
			/>
			<RouteRow icon="heart" label="Credits" href="/settings/credits" />
			{isChoosing && (
				<Sheet title="Appearance" onClose={() => setChoosing(false)}>
					<RowGroup>
						{APPEARANCES.map(({ value, ...row }) => (
							<RadioRow
								key={value}
								{...row}
								isChecked={value === appearance.value}
								onPress={() => {
									appearance.onChange(value);
									setChoosing(false);
								}}
							/>
						))}
					</RowGroup>
				</Sheet>
			)}
		</RowGroup>
	);
}

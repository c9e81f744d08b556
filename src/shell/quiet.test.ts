import { isQuiet } from "./quiet";
import { NEW_PROFILE } from "./records";

test.each([
	[22, 7, [22, 23, 0, 6], [7, 12, 21]],
	[9, 17, [9, 16], [8, 17, 23]],
])("quiet hours from %i until %i", (from, until, quiet, loud) => {
	const settings = { ...NEW_PROFILE, quietHours: { from: from * 60, until: until * 60 } };
	const isQuietAt = (hour: number) => isQuiet(settings, new Date(2030, 0, 1, hour).getTime());
	expect([...quiet, ...loud].filter(isQuietAt)).toEqual(quiet);
});

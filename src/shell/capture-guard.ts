import type { ShellParts } from "./parts";

/** Blocks screen capture as the user wants, and always off screen: Android's switcher is a capture too. */
export function guardCapture({ device, preferences, tasks }: ShellParts): void {
	const { screenGuard, lifecycle } = device;
	let applied: boolean | undefined;

	const apply = tasks.chore("guarding the screen", async () => {
		const isWanted = preferences.get().blocksCapture || lifecycle.phase() !== "active";
		if (isWanted === applied) return;
		await screenGuard.setCaptureBlocked(isWanted);
		applied = isWanted;
	});

	preferences.subscribe(apply);
	tasks.onStop(
		lifecycle.onChange((phase) => {
			// Android may have given the app a new window meanwhile.
			if (phase === "active") applied = undefined;
			apply();
		}),
	);
	apply();
}

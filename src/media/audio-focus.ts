import { AppError } from "../errors";
import type { AudioFocus } from "../ports/media";

export function createAudioFocus(): AudioFocus {
	const calls = new Set<symbol>();
	let stopHolder: (() => Promise<void> | void) | undefined;

	async function passTo(onLost: typeof stopHolder): Promise<void> {
		const stop = stopHolder;
		stopHolder = onLost;
		await stop?.();
	}

	return {
		async take(onLost) {
			if (calls.size > 0) throw new AppError("in_call");
			await passTo(onLost);
		},
		async holdForCall() {
			const call = Symbol();
			calls.add(call);
			await passTo(undefined);
			return () => void calls.delete(call);
		},
	};
}

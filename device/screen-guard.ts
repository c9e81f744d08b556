import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import type { ScreenGuard } from "@/src/ports/protection";

export const screenGuard: ScreenGuard = {
	async setCaptureBlocked(isBlocked) {
		// The library ignores a repeated block, even for the new window that Android gives an app
		// whose process lived on. Lifting it first makes every call count.
		const lifted = allowScreenCaptureAsync();
		await Promise.all([lifted, isBlocked && preventScreenCaptureAsync()]);
	},
};

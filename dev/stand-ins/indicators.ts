import type { BackgroundConnection } from "@/src/ports/notifications";
import type { ScreenGuard } from "@/src/ports/protection";

/** For what a browser can't do: sets an attribute on <html>, where a test can see it. */
export async function indicate(attribute: string, isOn: boolean): Promise<void> {
	document.documentElement.toggleAttribute(attribute, isOn);
}

export const screenGuard: ScreenGuard = {
	setCaptureBlocked: (isBlocked) => indicate("data-capture-blocked", isBlocked),
};

export const backgroundConnection: BackgroundConnection = {
	start: () => indicate("data-background-connection", true),
	stop: () => indicate("data-background-connection", false),
};

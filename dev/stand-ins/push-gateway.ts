import { openPushGateway } from "@/device/push-gateway";
import type { PushGateway, WakeSource } from "@/src/ports/notifications";

const PUSH_EVENT = "alcove:push";

/** Delivers wake-ups as local events. `dispatchEvent(new Event("alcove:push"))` fires one by hand. */
export function openFakePushGateway(ownConnection: WakeSource): PushGateway {
	return openPushGateway((wake) => {
		addEventListener(PUSH_EVENT, wake);
		const unsubscribe = ownConnection(wake);
		return () => {
			removeEventListener(PUSH_EVENT, wake);
			unsubscribe();
		};
	});
}

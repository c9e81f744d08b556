import type { PushGateway, WakeSource } from "@/src/ports/notifications";

/** Push with no vendor: while a token is registered, the app's own connection is what wakes it. */
export function openPushGateway(ownConnection: WakeSource): PushGateway {
	let registeredToken: string | null = null;
	return {
		async register(token) {
			registeredToken = token;
		},
		async unregister() {
			registeredToken = null;
		},
		onNotification: (handler) =>
			ownConnection(() => {
				if (registeredToken) handler({ token: registeredToken });
			}),
	};
}

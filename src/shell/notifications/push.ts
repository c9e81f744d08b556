import { savePushToken } from "@alcove/protocol/accounts";
import type { Client } from "../../client";
import type { Device } from "../../ports/device";
import { savedValue } from "../../stores/engine/definitions";

/** Random and one to a profile, so that it ties none to another. */
const pushToken = savedValue<{ token: string; isOnServer: boolean } | null>("pushToken", null);

/** Registers a profile with the push gateway and its server, and calls back on each wake-up. */
export function listenForPush(device: Device, client: Client, onWake: () => void): void {
	const { store, tasks, link } = client;
	const gateway = device.openPushGateway(client.inbox.onStored);

	const register = tasks.chore("registering for push", async () => {
		const { token, isOnServer } = await store.transact((tx) => {
			const kept = tx.value(pushToken);
			if (kept) return kept;
			const fresh = { token: client.newId(), isOnServer: false };
			tx.set(pushToken, fresh);
			return fresh;
		});
		await gateway.register(token);
		onWake();
		if (isOnServer || !link.isUp()) return;
		await client.rest(savePushToken, { body: { token, platform: device.platform } });
		await store.transact((tx) => tx.set(pushToken, { token, isOnServer: true }));
	});

	tasks.onStop(
		gateway.onNotification(() => {
			// A wake-up carries nothing, so what it is about still has to be fetched.
			if (!link.isUp()) client.connection.check();
			onWake();
		}),
	);
	tasks.onStop(() => tasks.detach("unregistering from push", gateway.unregister()));
	link.onUp(register);
	register();
}

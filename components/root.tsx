import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { DeviceContext } from "@/contexts/device";
import type { Device } from "@/src/ports/device";
import { Routes } from "./routes";

/** Starts the app on the device that an entry point hands in. */
export function mountApp(device: Device): void {
	registerRootComponent(function Root(): ReactElement {
		return (
			<DeviceContext value={device}>
				<Routes />
			</DeviceContext>
		);
	});
}

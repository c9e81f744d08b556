import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { DeviceContext } from "@/contexts/device";
import { type NativeViews, NativeViewsContext } from "@/contexts/native-views";
import type { Device } from "@/src/ports/device";
import { Routes } from "./routes";

/** Starts the app on the device and the views that an entry point hands in. */
export function mountApp(device: Device, views: NativeViews): void {
	registerRootComponent(function Root(): ReactElement {
		return (
			<DeviceContext value={device}>
				<NativeViewsContext value={views}>
					<Routes />
				</NativeViewsContext>
			</DeviceContext>
		);
	});
}

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { DeviceContext } from "@/contexts/device";
import { type NativeViews, NativeViewsContext } from "@/contexts/native-views";
import { ShellContext } from "@/contexts/shell";
import type { Device } from "@/src/ports/device";
import { createShell } from "@/src/shell";
import { Routes } from "./routes";

/** Starts the app on the device and the views that an entry point hands in. */
export function mountApp(device: Device, views: NativeViews): void {
	// Outside the tree, which Android unmounts while the background connection keeps the app running.
	const shell = createShell(device);
	registerRootComponent(function Root(): ReactElement {
		return (
			<DeviceContext value={device}>
				<NativeViewsContext value={views}>
					<ShellContext value={shell}>
						<Routes />
					</ShellContext>
				</NativeViewsContext>
			</DeviceContext>
		);
	});
}

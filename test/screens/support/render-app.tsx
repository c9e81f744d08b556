import { render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { DeviceContext } from "@/contexts/device";
import type { Device } from "@/src/ports/device";

/** Mounts the real routes. Not with renderRouter, whose fake timers would stop the real sockets. */
export function renderApp(device: Device, route = "/"): void {
	render(
		<DeviceContext value={device}>
			<ExpoRoot context={getMockContext("app")} location={route} />
		</DeviceContext>,
	);
}

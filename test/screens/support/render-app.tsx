import { render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { DeviceContext } from "@/contexts/device";
import { NativeViewsContext } from "@/contexts/native-views";
import type { Device } from "@/src/ports/device";
import { fakeViews } from "@/test/fakes/views";

/** Mounts the real routes. Not with renderRouter, whose fake timers would stop the real sockets. */
export function renderApp(device: Device, route = "/"): void {
	render(
		<DeviceContext value={device}>
			<NativeViewsContext value={fakeViews}>
				<ExpoRoot context={getMockContext("app")} location={route} />
			</NativeViewsContext>
		</DeviceContext>,
	);
}

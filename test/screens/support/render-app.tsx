import { fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { DeviceContext } from "@/contexts/device";
import { NativeViewsContext } from "@/contexts/native-views";
import { ShellContext } from "@/contexts/shell";
import type { Device } from "@/src/ports/device";
import { createShell, type Shell } from "@/src/shell";
import { fakeViews } from "@/test/fakes/views";

const routes = getMockContext("app");
// Loaded now, so that compiling them on an empty cache counts against no test's time.
routes.keys().forEach(routes);

const running: Shell[] = [];

afterEach(() => Promise.all(running.splice(0).map((shell) => shell.close())));

/** Mounts the real routes. Not with renderRouter, whose fake timers would stop the real sockets. */
export function renderApp(device: Device, route = "/"): Shell {
	const shell = createShell(device);
	running.push(shell);
	render(
		<DeviceContext value={device}>
			<NativeViewsContext value={fakeViews}>
				<ShellContext value={shell}>
					<ExpoRoot context={routes} location={route} />
				</ShellContext>
			</NativeViewsContext>
		</DeviceContext>,
	);
	return shell;
}

/** The list of messages draws nothing until it has been laid out, which only a device does. */
export async function layOutMessages(): Promise<void> {
	fireEvent(await screen.findByTestId("GC_WRAPPER"), "layout", {
		nativeEvent: { layout: { width: 390, height: 600 } },
	});
}

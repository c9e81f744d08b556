import { MAX_CAMERAS } from "@alcove/protocol/calls";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useClient } from "@/contexts/client";
import { useDevice } from "@/contexts/device";
import { setCamera } from "@/src/actions/calls";
import type { CameraTrouble } from "@/src/stores/calls";

const REASONS: Record<CameraTrouble, string> = {
	denied: "Enable it in settings to be seen.",
	full: `A call can have ${MAX_CAMERAS} cameras on. Try again when someone turns theirs off.`,
	unavailable: "It couldn’t be started. Another app may be using it.",
};

export function CameraNote({ trouble }: { trouble: CameraTrouble }): ReactElement {
	const client = useClient();
	const { launcher } = useDevice();
	return (
		<Banner icon="videocam-off" title="Your camera is off" message={REASONS[trouble]}>
			<Button label="OK" variant="secondary" size="sm" onPress={() => setCamera(client, "off")} />
			{trouble === "denied" && (
				<Button label="Open settings" size="sm" onPress={launcher.openSettings} />
			)}
		</Banner>
	);
}

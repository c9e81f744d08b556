import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { PermissionDialog } from "@/components/media/permission-dialog";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/contexts/device";
import { useNativeViews } from "@/contexts/native-views";
import { useAttempt } from "@/hooks/useAttempt";
import { usePermission } from "@/hooks/usePermission";
import { Viewfinder } from "./viewfinder";

interface CodeScannerProps {
	hint: string;
	/** What it throws is shown, and the camera rests until the user tries again. */
	onScan: (text: string) => unknown;
}

export function CodeScanner({ hint, onScan }: CodeScannerProps): ReactElement {
	const { QrScanner } = useNativeViews();
	const { haptics } = useDevice();
	const isFocused = useIsFocused();
	const camera = usePermission("camera");
	const [isAllowed, setAllowed] = useState(false);
	const [problem, setProblem] = useState<string>();
	const showFailure = ({ message }: { message: string }): void => setProblem(message);

	const start = useAttempt(async () => {
		const isGranted = await camera.request();
		setAllowed(isGranted);
		setProblem(isGranted ? undefined : "Scanning needs the camera.");
	}, showFailure);
	const startOnce = useEffectEvent(start.run);
	useEffect(() => startOnce(), []);

	const check = useAttempt(async (text: string) => {
		await onScan(text);
		haptics.play("success");
	}, showFailure);

	return (
		<>
			<Viewfinder>
				{isAllowed && isFocused && !problem && (
					<QrScanner onScan={check.run} onFailure={() => setProblem("The camera didn’t start.")} />
				)}
			</Viewfinder>
			{problem ? (
				<Banner tone="danger" icon="alert-circle" title={problem}>
					<Button label="Retry" size="sm" onPress={start.run} />
				</Banner>
			) : (
				<Text role="status" color="muted" centered>
					{check.isBusy ? "Checking the code…" : hint}
				</Text>
			)}
			{camera.isRefused && <PermissionDialog kind="camera" onClose={camera.dismiss} />}
		</>
	);
}

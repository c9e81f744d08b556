import type { ReactElement } from "react";
import { CallHistory } from "@/components/calls/call-history";
import { ClearHistoryButton } from "@/components/calls/clear-history-button";
import { ConnectionBanner } from "@/components/navigation/connection-banner";
import { LargeHeader } from "@/components/ui/header";
import { ScreenFrame } from "@/components/ui/screen";

export default function CallsRoute(): ReactElement {
	return (
		<ScreenFrame>
			<LargeHeader title="Calls" actions={<ClearHistoryButton />} />
			<ConnectionBanner />
			<CallHistory />
		</ScreenFrame>
	);
}

import { type ReactElement, useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import { ServerFields } from "@/components/profiles/server-fields";
import { useServerForm } from "@/components/profiles/useServerForm";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useAction } from "@/hooks/useAction";
import type { ServerDetails } from "@/src/text/server-address";

interface OwnServerProps {
	given: Partial<ServerDetails>;
	onBack: () => void;
}

export function OwnServer({ given, onBack }: OwnServerProps): ReactElement {
	const server = useServerForm(given);
	const create = useAction(() => server.join());

	// There is no navigator yet to answer Android's Back.
	useEffect(() => {
		if (Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			onBack();
			return true;
		});
		return () => subscription.remove();
	}, [onBack]);

	return (
		<Screen
			header={<Header title="Your server" onBack={onBack} />}
			footer={<Button label="Create account" loading={create.isBusy} onPress={create.run} />}
		>
			<ServerFields form={server} />
		</Screen>
	);
}

import type { ReactElement } from "react";
import { ServerFields } from "@/components/profiles/server-fields";
import { useServerForm } from "@/components/profiles/useServerForm";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useAction } from "@/hooks/useAction";
import { useBackButton } from "@/hooks/useBackButton";
import type { ServerDetails } from "@/src/text/server-address";

interface OwnServerProps {
	given: Partial<ServerDetails>;
	onBack: () => void;
}

export function OwnServer({ given, onBack }: OwnServerProps): ReactElement {
	const server = useServerForm(given);
	const create = useAction(() => server.join());
	useBackButton(onBack);

	return (
		<Screen
			header={<Header title="Your server" onBack={onBack} />}
			footer={<Button label="Create account" loading={create.isBusy} onPress={create.run} />}
		>
			<ServerFields form={server} />
		</Screen>
	);
}

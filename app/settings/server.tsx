import type { ReactElement } from "react";
import { ServerKnowledge } from "@/components/settings/server-knowledge";
import { Screen } from "@/components/ui/screen";

export default function ServerKnowledgeRoute(): ReactElement {
	return (
		<Screen title="What the server can see">
			<ServerKnowledge />
		</Screen>
	);
}

import type { ReactElement } from "react";
import { NewGroup } from "@/components/groups/new-group";

export default function NewGroupRoute(): ReactElement {
	return <NewGroup />;
}

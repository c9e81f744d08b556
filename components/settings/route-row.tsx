import { useRouter } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { LinkRow } from "@/components/ui/row";

type RouteRowProps = Omit<ComponentProps<typeof LinkRow>, "onPress"> & { href: string };

export function RouteRow({ href, ...row }: RouteRowProps): ReactElement {
	const router = useRouter();
	return <LinkRow {...row} onPress={() => router.navigate(href)} />;
}

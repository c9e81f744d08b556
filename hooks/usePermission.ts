import { useState } from "react";
import { useDevice } from "@/contexts/device";
import type { PermissionKind } from "@/src/ports/media";

interface PermissionRequest {
	/** Whether the app may. If not, `isRefused` turns true, which is when to show `PermissionDialog`. */
	request(): Promise<boolean>;
	isRefused: boolean;
	dismiss(): void;
}

export function usePermission(kind: PermissionKind): PermissionRequest {
	const { permissions } = useDevice();
	const [isRefused, setRefused] = useState(false);
	return {
		async request() {
			const isGranted = await permissions.request(kind);
			setRefused(!isGranted);
			return isGranted;
		},
		isRefused,
		dismiss: () => setRefused(false),
	};
}

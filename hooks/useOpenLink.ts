import { useDevice } from "@/contexts/device";
import { useAction } from "./useAction";

export function useOpenLink(): (url: string) => void {
	const { launcher } = useDevice();
	return useAction((url: string) => launcher.openUrl(url)).run;
}

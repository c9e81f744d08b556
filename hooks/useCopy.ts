import { useDevice } from "@/contexts/device";
import { useFeedback } from "@/contexts/feedback";
import { useAction } from "./useAction";

/** Puts text on the clipboard and says so. */
export function useCopy(): (text: string) => void {
	const { clipboard } = useDevice();
	const { toast } = useFeedback();
	return useAction(async (text: string) => {
		await clipboard.copy(text);
		toast("Copied");
	}).run;
}

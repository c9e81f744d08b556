import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { type Failure, type Feedback, FeedbackContext } from "@/contexts/feedback";
import { Dialog } from "./dialog";
import { Toast } from "./toast";

const TOAST_MS = 3000;

/** Draws toasts and failure prompts. Mount it inside the lock, so that they go with the screens. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
	const [toast, setToast] = useState<{ message: string }>();
	const [prompt, setPrompt] = useState<Failure & { retry: () => void }>();
	const feedback = useMemo<Feedback>(
		() => ({
			toast: (message) => setToast({ message }),
			reportFailure: (failure, retry) => setPrompt({ ...failure, retry }),
		}),
		[],
	);

	useEffect(() => {
		if (!toast) return;
		const timer = setTimeout(() => setToast(undefined), TOAST_MS);
		return () => clearTimeout(timer);
	}, [toast]);

	return (
		<FeedbackContext value={feedback}>
			{children}
			{toast && <Toast message={toast.message} />}
			{prompt && (
				<Dialog
					title="That didn’t work"
					message={prompt.message}
					confirm={prompt.isRetryable ? { label: "Retry", run: prompt.retry } : undefined}
					// A retry that fails at once has already put up the next prompt, which must stay.
					onClose={() => setPrompt((current) => (current === prompt ? undefined : current))}
				/>
			)}
		</FeedbackContext>
	);
}

import { createContext, use } from "react";

export interface Failure {
	/** A sentence fit to show. */
	message: string;
	isRetryable: boolean;
}

export interface Feedback {
	/** A short confirmation that goes away by itself. */
	toast(message: string): void;
	reportFailure(failure: Failure, retry: () => void): void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
	const feedback = use(FeedbackContext);
	if (!feedback) throw new Error("useFeedback needs a FeedbackProvider above it");
	return feedback;
}

import { createSignal, type Subscribe } from "./signal";

/** A value, and a way to hear that it has changed. */
export interface Observable<Content> {
	get(): Content;
	subscribe: Subscribe;
}

export interface Settable<Content> extends Observable<Content> {
	set(content: Content): void;
}

export function observable<Content>(initial: Content): Settable<Content> {
	const changes = createSignal();
	let current = initial;
	return {
		get: () => current,
		subscribe: changes.subscribe,
		set(content) {
			if (content === current) return;
			current = content;
			changes.emit();
		},
	};
}

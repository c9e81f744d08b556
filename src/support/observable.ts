import { createSignal, type Subscribe } from "./signal";

/** State that belongs to no profile's store. */
export interface Observable<Content> {
	get(): Content;
	subscribe: Subscribe<Content>;
}

export interface Settable<Content> extends Observable<Content> {
	set(content: Content): void;
}

export function observable<Content>(initial: Content): Settable<Content> {
	const changes = createSignal<Content>();
	let current = initial;
	return {
		get: () => current,
		subscribe: changes.subscribe,
		set(content) {
			if (content === current) return;
			current = content;
			changes.emit(content);
		},
	};
}

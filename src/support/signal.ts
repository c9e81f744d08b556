import type { Unsubscribe } from "../ports/system";

export type Subscribe<Detail = void> = (listener: (detail: Detail) => void) => Unsubscribe;

export interface Signal<Detail = void> {
	subscribe: Subscribe<Detail>;
	emit(detail: Detail): void;
}

export function createSignal<Detail = void>(): Signal<Detail> {
	const listeners = new Set<(detail: Detail) => void>();
	return {
		subscribe(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
		emit(detail) {
			for (const listener of [...listeners]) listener(detail);
		},
	};
}

/** `name` is a route's pattern or an event's name, and `outcome` a status, "ok" or a refusal's code. */
type Observer = (name: string, outcome: string, milliseconds: number) => void;

/** The calls and events under way, for a graceful stop and for the metrics. */
export class Activity {
	underWay = 0;
	isWindingDown = false;
	observer: Observer | undefined;
	private onIdle: (() => void) | undefined;

	/** Returns the function that ends it, which gives the milliseconds that it took. */
	begin(name: string): (outcome: string) => number {
		const start = performance.now();
		this.underWay++;
		return (outcome) => {
			const milliseconds = performance.now() - start;
			this.observer?.(name, outcome, milliseconds);
			if (--this.underWay === 0) this.onIdle?.();
			return milliseconds;
		};
	}

	windDown(): Promise<void> {
		this.isWindingDown = true;
		return new Promise((resolve) => {
			this.onIdle = resolve;
			if (this.underWay === 0) resolve();
		});
	}
}

export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each piece of work once those before it have ended. */
export function takeTurns(): InTurn {
	let last: Promise<unknown> = Promise.resolve();
	return (work) => {
		const result = last.then(work);
		last = result.catch(() => undefined);
		return result;
	};
}

import pino, { type DestinationStream, type Logger } from "pino";

/** An error's message and details can quote a row, a key or an address, so they are left out. */
function describeError(error: NodeJS.ErrnoException): object {
	const frames = error.stack?.replace(error.message, "").split("\n").slice(1);
	return { type: error.constructor.name, code: error.code, stack: frames?.join("\n") };
}

export function createLog(destination?: DestinationStream): Logger {
	return pino({ base: null, serializers: { error: describeError } }, destination);
}

// Node's network errors, then PostgreSQL's for a lost connection, too many, and stopping or starting.
const CODES =
	/^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|080\w\w|53300|57P0[123])$/;
// The driver gives its own errors no code.
const DRIVER_MESSAGES =
	/^(Connection terminated|timeout exceeded when|Client has encountered a conn)/;

/** Whether a failure was the connection's and not the request's, so that it will pass by itself. */
export function isOutage(error: unknown): boolean {
	const { code = "", message = "" }: Partial<NodeJS.ErrnoException> = Object(error);
	return CODES.test(code) || DRIVER_MESSAGES.test(message);
}

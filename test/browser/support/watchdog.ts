import type { BrowserContext } from "@playwright/test";

/** Adds to `problems` each uncaught error, console error, and request to a third party. */
export function watchForProblems(
	context: BrowserContext,
	{ previewUrl, serverUrls }: { previewUrl: string; serverUrls: string[] },
	problems: string[],
): void {
	const serverHosts = serverUrls.map((url) => new URL(url).host);
	const ownHosts = [new URL(previewUrl).host, ...serverHosts];

	function checkAddress(address: string): void {
		const { host } = new URL(address);
		if (host && !ownHosts.includes(host)) problems.push(`Request to ${address}`);
	}

	context.on("request", (request) => checkAddress(request.url()));
	context.on("page", (page) => page.on("websocket", (socket) => checkAddress(socket.url())));
	context.on("weberror", (event) => problems.push(`Uncaught ${event.error().stack}`));
	context.on("console", (message) => {
		if (message.type() !== "error") return;
		// Chromium itself logs each refusal and lost connection, which the app expects and handles.
		const isNetworkLog =
			message.args().length === 0 &&
			[...serverHosts, "WebSocket is already in CLOSING"].some((sign) =>
				`${message.location().url} ${message.text()}`.includes(sign),
			);
		if (!isNetworkLog) problems.push(`Console error: ${message.text()}`);
	});
}

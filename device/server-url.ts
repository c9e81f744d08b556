const DEV_SERVER_PORT = 4000;

interface Build {
	configuredUrl: string | undefined;
	/** "host:port" of the machine that serves a development build its code. A release has none. */
	bundlerAddress: string | undefined;
}

export function serverUrlFor({ configuredUrl, bundlerAddress }: Build): string {
	if (bundlerAddress) {
		return (
			configuredUrl || `http://${new URL(`http://${bundlerAddress}`).hostname}:${DEV_SERVER_PORT}`
		);
	}
	if (!configuredUrl?.startsWith("https://")) {
		throw new Error("Build the release with EXPO_PUBLIC_SERVER_URL set to an https:// address");
	}
	return configuredUrl;
}

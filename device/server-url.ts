import type { Device } from "@/src/ports/device";

const DEV_SERVER_PORT = 4000;

interface Build {
	configuredUrl: string | undefined;
	/** "host:port" of the machine that serves a development build its code. A release has none. */
	bundlerAddress: string | undefined;
}

export function serverUrlFor({ configuredUrl, bundlerAddress }: Build): Device["serverUrl"] {
	if (bundlerAddress) {
		return (
			configuredUrl || `http://${new URL(`http://${bundlerAddress}`).hostname}:${DEV_SERVER_PORT}`
		);
	}
	if (configuredUrl && !configuredUrl.startsWith("https://")) {
		throw new Error("In a release, EXPO_PUBLIC_SERVER_URL must be an https:// address");
	}
	return configuredUrl || null;
}

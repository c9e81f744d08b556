import type { BrowserContext } from "@playwright/test";

/** Holds the WebRTC of every page in the context, through restarts too, to 127.0.0.1. */
export async function keepWebRtcOnLoopback(context: BrowserContext): Promise<void> {
	// Chromium announces a page's addresses by mDNS unless that page may use the microphone.
	await context.grantPermissions(["microphone", "camera"]);
	await context.addInitScript(confineConnections);
}

/** A connection sends only to its ICE servers and to the candidates that it is given. */
function confineConnections(): void {
	const isOutside = (line = ""): boolean => /candidate:(\S+ ){4}(?!127\.0\.0\.1 )/.test(line);

	function checked(configuration: RTCConfiguration = {}): RTCConfiguration {
		for (const url of configuration.iceServers?.flatMap(({ urls }) => urls) ?? []) {
			if (!/^\w+:127\.0\.0\.1:/.test(url)) throw new Error(`${url} isn't on loopback`);
		}
		return configuration;
	}

	window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
		construct: (target, [configuration], subclass) =>
			Reflect.construct(target, [checked(configuration)], subclass),
	});

	const { addIceCandidate, setConfiguration, setRemoteDescription } = RTCPeerConnection.prototype;
	Object.assign(RTCPeerConnection.prototype, {
		setConfiguration(configuration?: RTCConfiguration) {
			setConfiguration.call(this, checked(configuration));
		},
		async addIceCandidate(given?: RTCIceCandidateInit) {
			if (!isOutside(given?.candidate)) await Reflect.apply(addIceCandidate, this, [given]);
		},
		setRemoteDescription({ type, sdp = "" }: RTCSessionDescriptionInit) {
			const lines = sdp.split("\r\n").filter((line) => !isOutside(line));
			return Reflect.apply(setRemoteDescription, this, [{ type, sdp: lines.join("\r\n") }]);
		},
	});
}

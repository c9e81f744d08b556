import { aboutServer } from "@alcove/protocol/about";
import type { EndpointResponse } from "@alcove/protocol/contract";
import { WIRE_VERSION } from "@alcove/protocol/version";
import { createRest } from "../api/rest";
import { AppError, hasCode, refuseInput } from "../errors";
import { DEFAULT_TIMING } from "../support/timing";
import { hostOf } from "../text/server-address";

export function askAbout(serverUrl: string): Promise<EndpointResponse<typeof aboutServer>> {
	return createRest(serverUrl, DEFAULT_TIMING.timeout)(aboutServer, {});
}

/** Rejects, saying why, unless an account can be asked for there. The code isn't sent yet. */
export async function checkServer(serverUrl: string, joinCode: string): Promise<void> {
	const host = hostOf(serverUrl);
	const { version, needsJoinCode } = await askAbout(serverUrl).catch((error: unknown) => {
		if (hasCode(error, "rate_limited", "internal")) throw error;
		const message = hasCode(error, "offline", "timeout")
			? `Can’t reach ${host}. Check the address and your connection.`
			: `${host} answered, but it isn’t an Alcove server.`;
		refuseInput(message);
	});
	if (version !== WIRE_VERSION) {
		const message =
			version > WIRE_VERSION
				? `${host} needs a newer version of Alcove. Update the app.`
				: `${host} runs an older version of Alcove. Ask whoever runs it to update.`;
		throw new AppError("version_mismatch", { message });
	}
	if (needsJoinCode && joinCode.trim() === "") {
		const message = "This server needs a join code. Ask your team for it.";
		throw new AppError("wrong_join_code", { message });
	}
}

import type { Biometrics } from "@/src/ports/protection";
import { systemPrompt } from "./system-prompt";

const ACCEPT = "Touch sensor";

export const biometrics: Biometrics = {
	available: async () => "fingerprint",
	authenticate: async (reason) =>
		(await systemPrompt("Fingerprint sensor", reason, ["Cancel", ACCEPT])) === ACCEPT,
};

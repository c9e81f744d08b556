import {
	AuthenticationType,
	authenticateAsync,
	getEnrolledLevelAsync,
	SecurityLevel,
	supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import type { Biometrics } from "@/src/ports/protection";

// Strong biometrics only: a photo can pass Android's weak face unlock.
export const biometrics: Biometrics = {
	async available() {
		if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
		const sensors = await supportedAuthenticationTypesAsync();
		return sensors.includes(AuthenticationType.FINGERPRINT) ? "fingerprint" : "face";
	},
	async authenticate(reason) {
		const { success } = await authenticateAsync({
			promptMessage: reason,
			biometricsSecurityLevel: "strong",
			disableDeviceFallback: true,
			// An empty label hides iOS's "Enter Password" button.
			fallbackLabel: "",
		});
		return success;
	},
};

import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/** expo-notifications always claims Apple's push service, which local notifications don't need. */
const withoutApplePush: ConfigPlugin = (config) =>
	withEntitlementsPlist(config, (entitlements) => {
		delete entitlements.modResults["aps-environment"];
		return entitlements;
	});

export default withoutApplePush;

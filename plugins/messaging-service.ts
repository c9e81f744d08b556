import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const SERVICE = "com.asterinet.react.bgactions.RNBackgroundActionsTask";

/** Android 14 refuses a foreground service with no type, and stops `dataSync` after six hours. */
const withMessagingService: ConfigPlugin = (config) =>
	withAndroidManifest(config, (manifest) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
		const others = application.service?.filter(({ $ }) => $["android:name"] !== SERVICE) ?? [];
		application.service = [
			...others,
			{
				$: {
					"android:name": SERVICE,
					"android:foregroundServiceType": "remoteMessaging|microphone",
				},
			},
		];
		return manifest;
	});

export default withMessagingService;

import { CodeGenerator, type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

const EXCLUDE_APPLICATION_SUPPORT = `    if var folder = try? FileManager.default.url(
      for: .applicationSupportDirectory, in: .userDomainMask, appropriateFor: nil, create: true
    ) {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder.setResourceValues(values)
    }`;

/** iOS has no setting for this, so the app marks the folder that holds its databases at launch. */
const withoutIosBackup: ConfigPlugin = (config) =>
	withAppDelegate(config, (appDelegate) => {
		appDelegate.modResults.contents = CodeGenerator.mergeContents({
			src: appDelegate.modResults.contents,
			newSrc: EXCLUDE_APPLICATION_SUPPORT,
			tag: "no-ios-backup",
			anchor: /let delegate = ReactNativeDelegate\(\)/,
			offset: 0,
			comment: "//",
		}).contents;
		return appDelegate;
	});

export default withoutIosBackup;

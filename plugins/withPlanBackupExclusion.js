const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The directory is the one in src/native/planStorage.ts.
const SWIFT_STATEMENTS = `    var planDirectory = URL.documentsDirectory.appending(path: "plans")
    var planResourceValues = URLResourceValues()
    planResourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: planDirectory, withIntermediateDirectories: true)
    try? planDirectory.setResourceValues(planResourceValues)`;

/** Keeps plan packages out of iCloud backups. expo-file-system cannot set that attribute. */
function withPlanBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_STATEMENTS,
      tag: 'plan-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

module.exports = { withPlanBackupExclusion };

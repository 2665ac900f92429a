const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// The mark is on the folder, so it covers the database and its side files whenever they are made.
const EXCLUSION = `    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(noBackup)

`;

/** Keeps Documents/SQLite out of iCloud backup. No Expo API does. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (contents.includes('isExcludedFromBackup')) return project;
    if (!LAUNCH.test(contents)) {
      throw new Error(
        'AppDelegate.swift has changed shape, so the database cannot be kept out of iCloud backup.',
      );
    }
    project.modResults.contents = contents.replace(LAUNCH, (opening) => opening + EXCLUSION);
    return project;
  });

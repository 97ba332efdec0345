// iOS copies the Documents folder, where permits and plans are kept, to iCloud unless the app marks it at launch.
const { withAppDelegate } = require('expo/config-plugins');

const END_OF_LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const MARK_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents.replace(MARK_DOCUMENTS, '');
    if (!source.includes(END_OF_LAUNCH))
      throw new Error('AppDelegate has changed: update plugins/withoutICloudBackup.js.');
    mod.modResults.contents = source.replace(END_OF_LAUNCH, MARK_DOCUMENTS + END_OF_LAUNCH);
    return mod;
  });

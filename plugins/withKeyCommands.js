const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  IOSConfig,
  withAppDelegate,
  withDangerousMod,
  withMainActivity,
  withPlugins,
} = require('expo/config-plugins');

const swift = `  override var keyCommands: [UIKeyCommand]? {
    HardwareShortcuts.sharedInstance().keyCommands() as? [UIKeyCommand]
  }

  @objc func handleKeyCommand(_ keyCommand: UIKeyCommand) {
    // By selector, since Swift gives the library's method a shorter name.
    _ = HardwareShortcuts.sharedInstance().perform(#selector(handleKeyCommand(_:)), with: keyCommand)
  }`;

const kotlin = `  override fun onKeyDown(keyCode: Int, event: KeyEvent): Boolean {
    KeyCommandModule.getInstance()?.onKeyDownEvent(keyCode, event)
    return super.onKeyDown(keyCode, event)
  }

  // A dialog has its own window, from which React Native passes on only the release of a key.
  override fun onKeyUp(keyCode: Int, event: KeyEvent): Boolean {
    if (!hasWindowFocus()) KeyCommandModule.getInstance()?.onKeyDownEvent(keyCode, event)
    return super.onKeyUp(keyCode, event)
  }`;

/** Adds the code once, however often it runs, and throws if the template no longer has the line. */
const insertBelow = (anchor, newSrc, src) =>
  CodeGenerator.mergeContents({ src, newSrc, anchor, offset: 1, tag: 'key-commands', comment: '//' })
    .contents;

const editing = (withFile, change) => (config) =>
  withFile(config, (mod) => {
    mod.modResults.contents = change(mod.modResults.contents);
    return mod;
  });

const withDelegate = editing(withAppDelegate, (source) =>
  insertBelow(/class AppDelegate\b.*\{/, swift, source),
);

const withActivity = editing(withMainActivity, (source) =>
  AndroidConfig.CodeMod.addImports(
    insertBelow(/class MainActivity\b.*\{/, kotlin, source),
    ['android.view.KeyEvent', 'com.expensify.reactnativekeycommand.KeyCommandModule'],
    false,
  ),
);

/** The library's pod is no Swift module, so Swift sees it only through this header. */
const withHeader = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const folder = IOSConfig.Paths.getSourceRoot(mod.modRequest.projectRoot);
      const file = path.join(folder, `${path.basename(folder)}-Bridging-Header.h`);
      const line = '#import <react-native-key-command/HardwareShortcuts.h>\n';
      if (!(await fs.readFile(file, 'utf8')).includes(line)) await fs.appendFile(file, `\n${line}`);
      return mod;
    },
  ]);

/** Passes a hardware keyboard's keys to react-native-key-command, which has no config plugin of its own. */
module.exports = (config) => withPlugins(config, [withDelegate, withHeader, withActivity]);

import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, test } from 'vitest';

import app from '@/app.json';

const plugin = './plugins/withKeyCommands.js';
const project = await fs.mkdtemp(path.join(os.tmpdir(), 'bergfried-prebuild-'));

const read = (file: string) => fs.readFile(path.join(project, file), 'utf8');
const library = (file: string) => read(`node_modules/react-native-key-command/${file}`);
const prebuild = () =>
  promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/cli', 'prebuild', '--no-install', '--no-clean'],
    {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

// Expo's own template, without the icons, which are slow to draw. The second run must add nothing.
beforeAll(async () => {
  const { name, slug, ios, android } = app.expo;
  const expo = { name, slug, ios, android: { package: android.package }, plugins: [path.resolve(plugin)] };
  await fs.writeFile(path.join(project, 'app.json'), JSON.stringify({ expo }));
  await fs.copyFile('package.json', path.join(project, 'package.json'));
  await fs.symlink(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  await prebuild();
  await prebuild();
}, 120_000);

afterAll(() => fs.rm(project, { recursive: true }));

test('the app uses the plugin', () => {
  expect(app.expo.plugins).toContain(plugin);
});

test('the app delegate offers the commands, and answers the selector that the library gives them', async () => {
  const [delegate] = (await read('ios/Bergfried/AppDelegate.swift')).split('class ReactNativeDelegate');
  expect(
    delegate?.match(/class AppDelegate|override var keyCommands|@objc func handleKeyCommand\(_ /g),
  ).toEqual(['class AppDelegate', 'override var keyCommands', '@objc func handleKeyCommand(_ ']);
  expect(await library('ios/HardwareShortcuts.m')).toContain('action:@selector(handleKeyCommand:)');
  expect((await read('ios/Bergfried/Bergfried-Bridging-Header.h')).match(/^#import .*/gm)).toEqual([
    '#import <react-native-key-command/HardwareShortcuts.h>',
  ]);
});

test('the activity passes on keys, from dialogs too', async () => {
  const activity = await read('android/app/src/main/java/app/bergfried/MainActivity.kt');
  expect(activity.match(/^import .*Key.*|class MainActivity|override fun onKey\w+/gm)).toEqual([
    'import com.expensify.reactnativekeycommand.KeyCommandModule',
    'import android.view.KeyEvent',
    'class MainActivity',
    'override fun onKeyDown',
    'override fun onKeyUp',
  ]);
  expect(
    await library('android/src/main/java/com/expensify/reactnativekeycommand/KeyCommandModule.java'),
  ).toContain('public void onKeyDownEvent(int keyCode, KeyEvent keyEvent)');
});

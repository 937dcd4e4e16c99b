// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';

const app = join(import.meta.dirname, '..');
const modules = join(app, '../../node_modules');
const player = join(modules, 'react-native-track-player');
const scratch = mkdtempSync(join(tmpdir(), 'daybrief-native-'));
const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

after(() => rmSync(scratch, { recursive: true, force: true }));

const run = (cwd: string, command: string, ...args: string[]) =>
  execFileSync(join(modules, '.bin', command), args, { cwd, env, encoding: 'utf8' });

function read(folder: string, pattern: string): Buffer {
  const [file] = globSync(pattern, { cwd: folder });
  assert.ok(file, `Nothing matches ${pattern}`);
  return readFileSync(join(folder, file));
}

const text = (folder: string, pattern: string) => read(folder, pattern).toString();

test('the track-player patch is applied', () => {
  const bridge = text(player, 'android/src/**/MusicModule.kt');
  assert.doesNotMatch(bridge, /\) =\s+scope\.launch/, 'a bridged method still returns a Job');
  assert.equal(bridge.match(/originalItem \?: Bundle\(\)/g)?.length, 2);
  const service = text(player, 'android/src/**/MusicService.kt');
  assert.doesNotMatch(service, /reactNativeHost/);
  assert.match(service, /enterForeground\(\)\s+player\.play\(\)/, 'play asks for the audio focus from the background');
  assert.match(service, /try \{\s+startForeground\(EMPTY_NOTIFICATION_ID/);
  assert.match(text(player, 'ios/**/RNTrackPlayer.swift'), /player\.playWhenReady == false/);
});

test('Android links the media service', () => {
  const manifest = text(player, 'android/src/main/AndroidManifest.xml');
  assert.match(manifest, /MusicService"[^>]*foregroundServiceType="mediaPlayback"/);
  const linked = run(app, 'expo-modules-autolinking', 'react-native-config', '--platform', 'android', '--json');
  assert.ok(JSON.parse(linked).dependencies['react-native-track-player'].platforms.android);
});

describe('the generated native projects', () => {
  const copy = join(scratch, 'app');
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(app, name), join(copy, name), { recursive: true });
  }
  symlinkSync(modules, join(copy, 'node_modules'));
  run(copy, 'expo', 'prebuild', '--no-install');

  test('iOS plays in the background and says why it listens', () => {
    const info = text(copy, 'ios/Daybrief/Info.plist');
    const modes = info.match(/UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s)?.[1] ?? '';
    assert.match(modes, />audio</);
    assert.match(modes, />processing</);
    assert.match(info, /NSMicrophoneUsageDescription/);
    assert.match(info, /NSSpeechRecognitionUsageDescription/);
  });

  test('iOS has a scene, starts React Native without one for a wake, and keeps Documents out of backups', () => {
    assert.match(text(copy, 'ios/Daybrief/Info.plist'), /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
    const delegate = text(copy, 'ios/Daybrief/AppDelegate.swift');
    assert.match(delegate, /ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(delegate, /startReactNative/, 'the scene would start it a second time');
    const launch = delegate.slice(delegate.indexOf('let factory'), delegate.indexOf('return super.application'));
    assert.match(launch, /connectedScenes\.isEmpty \{\s+factory\.rootViewFactory\.initializeReactHost/);
    assert.match(launch, /\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues/s);
    const factory = text(modules, 'react-native/Libraries/AppDelegate/RCTRootViewFactory.h');
    assert.match(factory, /initializeReactHostWithLaunchOptions:[^;]+bundleConfiguration:[^;]+devMenuConfiguration:/);
  });

  test('a release build reaches a server at home over plain HTTP', () => {
    assert.match(text(copy, 'android/app/src/main/AndroidManifest.xml'), /usesCleartextTraffic="true"/);
    assert.match(text(copy, 'ios/Daybrief/Info.plist'), /NSAllowsLocalNetworking<\/key>\s*<true/);
  });

  test('Android may ask for exact alarms, and backs nothing up', () => {
    const manifest = text(copy, 'android/app/src/main/AndroidManifest.xml');
    assert.match(manifest, /SCHEDULE_EXACT_ALARM/);
    assert.match(manifest, /allowBackup="false"/);
  });

  test('iOS is entitled to sign in with Apple', () => {
    assert.match(text(copy, 'ios/Daybrief/*.entitlements'), /com\.apple\.developer\.applesignin/);
  });

  test("iOS has a share target in the app's group", () => {
    assert.match(text(copy, 'ios/*.xcodeproj/project.pbxproj'), /product-type\.app-extension/);
    const group = text(copy, 'ios/Daybrief/*.entitlements').match(/>(group\.[^<]+)</)?.[1];
    assert.ok(group && text(copy, 'ios/ShareExtension/*.entitlements').includes(group));
  });

  test('Android may play in the foreground service and takes shared text', () => {
    const manifest = text(copy, 'android/app/src/main/AndroidManifest.xml');
    assert.match(manifest, /FOREGROUND_SERVICE_MEDIA_PLAYBACK/);
    assert.match(manifest, /action\.SEND".*?mimeType="text\/\*"/s);
  });
});

test('both Hermes bundles export, with the playback service in them', () => {
  const out = join(scratch, 'export');
  // Hermes ships no compiler for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--platform', 'ios', '--platform', 'android', '--output-dir', out];
  run(app, 'expo', 'export', ...options, ...(hasCompiler ? [] : ['--no-bytecode']));
  for (const platform of ['ios', 'android']) {
    const bundle = read(out, `_expo/static/js/${platform}/*.${hasCompiler ? 'hbc' : 'js'}`);
    assert.ok(bundle.includes('registerPlaybackService'), platform);
    assert.ok(!bundle.includes('ZonedDateTime'), `Temporal is in the ${platform} bundle, and can throw on Hermes`);
  }
});

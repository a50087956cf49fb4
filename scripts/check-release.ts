/** Checks what ships: `npm run check:release`, after `build:web` and `build:native`. */
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { posix } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import * as v from 'valibot';

const APP_ID = 'app.muster.trainer';
const STORAGE_MB = '100';
/** Those in the app's own manifest. docs/release.md lists the ones that Gradle merges in. */
const PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** It holds files and lacks folders, both named from the repository's root. */
interface Bundle {
  script: string;
  project: string;
  holds: string[];
  lacks: string[];
}

const PHONE: Bundle = {
  script: 'build:native',
  project: '.',
  holds: ['platform/store-purchases.ts', 'platform/local-reminder.ts'],
  lacks: ['dev/', 'test/'],
};
const WEB: Bundle = {
  script: 'build:web',
  project: 'dev',
  holds: ['app/Root.tsx', 'dev/stand-ins.ts'],
  lacks: ['platform/', 'node_modules/expo-iap/', 'node_modules/expo-notifications/'],
};

const SourceMap = v.object({ sources: v.array(v.string()) });
const Export = v.object({ bundle: v.string(), assets: v.array(v.object({ path: v.string() })) });
const Metadata = v.object({ fileMetadata: v.object({ android: Export }) });

const Fields = v.record(v.string(), v.unknown());
const XmlElements = v.array(v.object({ $: Fields }));
const NativeFiles = v.object({
  ios: v.object({ entitlements: Fields, infoPlist: Fields }),
  android: v.object({
    gradleProperties: v.array(Fields),
    manifest: v.object({
      manifest: v.object({ 'uses-permission': XmlElements, application: XmlElements }),
    }),
  }),
});
const Config = v.looseObject({
  ios: Fields,
  android: Fields,
  _internal: v.object({ modResults: NativeFiles }),
});
type ResolvedConfig = v.InferOutput<typeof Config>;

const readJson = (path: string): unknown => JSON.parse(readFileSync(path, 'utf8'));

function bundleFaults(platform: string, { script, project, holds, lacks }: Bundle): string[] {
  const folder = posix.join(project, 'dist/_expo/static/js', platform);
  const maps = existsSync(folder)
    ? readdirSync(folder).filter((name) => name.endsWith('.map'))
    : [];
  if (maps.length === 0) return [`${folder} has no source map: run npm run ${script}`];
  const sources = maps
    .flatMap((name) => v.parse(SourceMap, readJson(`${folder}/${name}`)).sources)
    .map((source) => posix.join(project, source));
  const firstUnder = (start: string): string[] =>
    sources.filter((source) => source.startsWith(start)).slice(0, 1);
  return [
    ...holds.filter((file) => !sources.includes(file)).map((file) => `lacks ${file}`),
    ...lacks.flatMap(firstUnder).map((file) => `holds ${file}`),
  ].map((fault) => `The ${platform} bundle ${fault}`);
}

function settingFaults(config: ResolvedConfig): string[] {
  const { ios, android } = config._internal.modResults;
  const { application, 'uses-permission': declared } = android.manifest.manifest;
  const permissions = (blocked: boolean): unknown[] =>
    declared
      .filter(({ $ }) => ($['tools:node'] === 'remove') === blocked)
      .map(({ $ }) => $['android:name'])
      .sort();
  const storage = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  const settings: [name: string, found: unknown, wanted: unknown][] = [
    ['iOS bundle id', config.ios.bundleIdentifier, APP_ID],
    ['iOS push entitlement', 'aps-environment' in ios.entitlements, false],
    ['iOS scene support', 'UIApplicationSceneManifest' in ios.infoPlist, true],
    ['Android package', config.android.package, APP_ID],
    ['Android permissions', permissions(false), PERMISSIONS],
    ['Android blocked permissions', permissions(true), BLOCKED_PERMISSIONS],
    ['Android backup', application[0]?.$['android:allowBackup'], 'false'],
    ['Android storage cap in MB', storage?.value, STORAGE_MB],
  ];
  return settings
    .filter(([, found, wanted]) => !isDeepStrictEqual(found, wanted))
    .map(([name, found, wanted]) => `${name}: found ${found}, wanted ${wanted}`);
}

/** Every image named anywhere in a value, plugin options included. */
function images(value: unknown): string[] {
  if (typeof value === 'string') return value.endsWith('.png') ? [value] : [];
  return value && typeof value === 'object' ? Object.values(value).flatMap(images) : [];
}

function iconFaults(config: ResolvedConfig): string[] {
  if (!config.icon) return ['The app has no icon'];
  return images(config).flatMap((file) => (existsSync(file) ? [] : `${file} is missing`));
}

function androidSize(): string {
  const { bundle, assets } = v.parse(Metadata, readJson('dist/metadata.json')).fileMetadata.android;
  const files = [...new Set(assets.map(({ path }) => path))];
  const size = (...paths: string[]): string => {
    const bytes = paths.reduce((sum, path) => sum + statSync(`dist/${path}`).size, 0);
    return `${(bytes / 1e6).toFixed(2)} MB`;
  };
  return `${size(bundle, ...files)} (bytecode ${size(bundle)}, assets ${size(...files)})`;
}

const config = v.parse(
  Config,
  JSON.parse(execSync('npx expo config --type introspect --json', { encoding: 'utf8' })),
);
const faults = [
  ...bundleFaults('ios', PHONE),
  ...bundleFaults('android', PHONE),
  ...bundleFaults('web', WEB),
  ...settingFaults(config),
  ...iconFaults(config),
];

if (existsSync('dist/metadata.json')) console.log(`Android export: ${androidSize()}`);
console.log([...faults, `${faults.length} faults`].join('\n'));
process.exitCode = Number(faults.length > 0);

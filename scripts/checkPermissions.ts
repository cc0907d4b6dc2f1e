/** Fails when the native configuration asks for other permissions than the app uses. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { z } from 'zod';

const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds this for finding Metro, and removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const permissionSchema = z.object({
  $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }),
});
const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
      android: z.object({
        manifest: z.object({
          manifest: z.object({ 'uses-permission': z.array(permissionSchema) }),
        }),
      }),
    }),
  }),
});

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
});
const { android, ios } = introspectionSchema.parse(JSON.parse(output))._internal.modResults;

const androidPermissions = android.manifest.manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
assert.deepEqual(iosUsageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
console.log(`Android: ${androidPermissions.join(', ')}\niOS: ${iosUsageKeys.join(', ')}`);

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

// These read the installed wrapper, so they also show that `npm ci` has applied the patch.

const installed = (path: string) =>
  readFileSync(join('node_modules/@react-native-ml-kit/text-recognition', path), 'utf8');

const podspec = installed('RNMLKitTextRecognition.podspec');
const gradle = installed('android/build.gradle');
const objectiveC = installed('ios/TextRecognition.m');
const java = installed(
  'android/src/main/java/com/rnmlkit/textrecognition/TextRecognitionModule.java',
);

test('iOS links GoogleMLKit 9.0.0, for Latin and Japanese only', () => {
  assert.deepEqual(podspec.match(/'GoogleMLKit.+/g), [
    "'GoogleMLKit/TextRecognition', '9.0.0'",
    "'GoogleMLKit/TextRecognitionJapanese', '9.0.0'",
  ]);
});

test('Android links Latin and Japanese only', () => {
  assert.deepEqual(gradle.match(/(?<=com\.google\.mlkit:)[\w-]+/g), [
    'text-recognition',
    'text-recognition-japanese',
  ]);
});

test('no native code names a script that is not linked', () => {
  assert.doesNotMatch(objectiveC + java, /Chinese|Devanagari|Korean/);
});

test('iOS skips a language without a code', () => {
  assert.match(objectiveC, /if \(lang\.languageCode == nil\) continue;/);
});

test('Android closes the recognizer after success and after failure', () => {
  assert.match(java, /onSuccess\(.+recognizer\.close\(\).+onFailure\(.+recognizer\.close\(\)/s);
});

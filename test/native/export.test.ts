import assert from 'node:assert/strict';
import { test } from 'node:test';

import { IS_BYTECODE_SUPPORTED, measureReleaseBundles } from './releaseBundles';

const MAX_ANDROID_BYTE_COUNT = 7_000_000;
const PRODUCT_PATHS = ['index.ts', 'app/App.tsx', 'services/device.ts', 'domain/assessment.ts'];

const bundles = measureReleaseBundles();

for (const [platform, { sourcePaths }] of Object.entries(bundles)) {
  test(`the ${platform} bundle contains the product code`, () => {
    const missingPaths = PRODUCT_PATHS.filter((productPath) => !sourcePaths.includes(productPath));
    assert.deepEqual(missingPaths, []);
  });

  test(`the ${platform} bundle contains nothing from dev/ or test/`, () => {
    const toolingPaths = sourcePaths.filter((sourcePath) => /^(dev|test)\//.test(sourcePath));
    assert.deepEqual(toolingPaths, []);
  });
}

test(
  'Android bytecode and assets total at most 7,000,000 bytes',
  { skip: !IS_BYTECODE_SUPPORTED && 'The Hermes compiler does not run on Linux on Arm.' },
  (context) => {
    const { codeByteCount, assetByteCount } = bundles.android;
    const summary = `codeByteCount=${codeByteCount}, assetByteCount=${assetByteCount}`;
    context.diagnostic(summary);
    assert.ok(codeByteCount + assetByteCount <= MAX_ANDROID_BYTE_COUNT, summary);
  },
);

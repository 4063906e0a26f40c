import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runExpoCli } from './expoCli';

export type NativePlatform = 'android' | 'ios';

export interface ReleaseBundle {
  /** Hermes bytecode, or minified JavaScript if `IS_BYTECODE_SUPPORTED` is false. */
  codeByteCount: number;
  assetByteCount: number;
  /** The bundled modules, relative to the project root, such as `app/App.tsx`. */
  sourcePaths: string[];
}

interface ExportedFiles {
  bundle: string;
  assets: { path: string }[];
}

/** The Hermes compiler has no binary for Linux on Arm. */
export const IS_BYTECODE_SUPPORTED = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function measureBundle(outputDirectory: string, { bundle, assets }: ExportedFiles): ReleaseBundle {
  const getByteCount = (filePath: string) => statSync(path.join(outputDirectory, filePath)).size;
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const { sources } = readJson<{ sources: string[] }>(path.join(outputDirectory, `${bundle}.map`));
  return {
    codeByteCount: getByteCount(bundle),
    assetByteCount: assetPaths.reduce((total, assetPath) => total + getByteCount(assetPath), 0),
    sourcePaths: sources.map((source) => source.replace(/^\//, '')),
  };
}

/** Runs `expo export` for both platforms into a temporary directory, and measures the output. */
export function measureReleaseBundles(): Record<NativePlatform, ReleaseBundle> {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'routebrief-export-'));
  try {
    const bytecodeArgs = IS_BYTECODE_SUPPORTED ? [] : ['--no-bytecode'];
    runExpoCli(
      ['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArgs],
      PROJECT_ROOT,
    );
    const { fileMetadata } = readJson<{ fileMetadata: Record<NativePlatform, ExportedFiles> }>(
      path.join(outputDirectory, 'metadata.json'),
    );
    return {
      android: measureBundle(outputDirectory, fileMetadata.android),
      ios: measureBundle(outputDirectory, fileMetadata.ios),
    };
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

/** Checks what can be checked of the native projects without Xcode or the Android SDK. */
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findUnlinkedModules } from './native/autolinking';
import { findAndroidPermissionErrors, findIosPermissionErrors } from './native/permissions';
import { runExpoTool } from './native/runExpoTool';
import { findSyntaxErrors } from './native/syntax';
import { exitWithMessage } from './prerequisites';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'modules'];

/** `expo prebuild` rewrites package.json and adds ios/ and android/, so it runs on a copy. */
function prebuildCopy(projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpoTool('expo', ['prebuild', projectDirectory, '--no-install']);
}

async function findErrors(): Promise<string[]> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'tripoint-prebuild-'));
  try {
    prebuildCopy(projectDirectory);
    return [
      ...findUnlinkedModules(),
      ...findIosPermissionErrors(projectDirectory),
      ...(await findAndroidPermissionErrors(projectDirectory)),
      ...findSyntaxErrors('modules'),
    ];
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void findErrors().then((errors) => {
  if (errors.length > 0) exitWithMessage(errors.join('\n'));
  console.log('Prebuild, autolinking, permissions and syntax passed. Nothing was compiled.');
});

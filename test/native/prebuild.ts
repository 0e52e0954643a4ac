import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const INPUTS = ['app.config.js', 'package.json', 'assets', 'config', 'modules', 'plugins', 'targets'];

/** Generates both projects in a copy, since a clean prebuild deletes a developer's own and rewrites package.json. */
export default function prebuild({ provide }) {
  const root = mkdtempSync(join(tmpdir(), 'notchbook-prebuild-'));
  for (const input of INPUTS) cpSync(input, join(root, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  execFileSync('npm', ['run', '-s', 'expo', '--', 'prebuild', '--no-install', '--clean'], {
    cwd: root,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', NODE_ENV: 'production' },
  });
  provide('prebuilt', root);
  return () => rmSync(root, { recursive: true });
}

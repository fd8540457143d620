import { execFileSync } from 'node:child_process';
import path from 'node:path';

const devAppDirectory = path.resolve(import.meta.dirname, '../../dev/app');

/** Playwright's global setup: exports the dev app, unless WEB_BUILD_DIR names an existing export. */
export default function exportWebBuild() {
  if (process.env.WEB_BUILD_DIR) return;
  const outputDirectory = path.join(devAppDirectory, 'dist');
  // Minifying nearly doubles the export's time. The release test runs the minified build.
  const exportOptions = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...exportOptions, '--max-workers', '1'], {
    cwd: devAppDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
  });
  process.env.WEB_BUILD_DIR = outputDirectory;
}

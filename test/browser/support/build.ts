// Builds what the browser tests open: the release server, the office, and the app under its dev entry.
import { execSync } from 'node:child_process';
import { DEV_APP_FOLDER, runExpo } from '../../../dev/expo';

execSync('npm run build', { stdio: 'inherit' });
await runExpo(['export', '-p', 'web', '--output-dir', 'dist/web', DEV_APP_FOLDER], { API_URL: '/api' });

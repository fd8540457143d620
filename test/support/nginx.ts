import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';
import { isUrlServing, spawnProcess } from '../../dev/managed-process';
import { findFreePort } from './ports';

/** Debian installs nginx outside an ordinary user's PATH. */
export const nginxPath = which.sync('nginx', {
  nothrow: true,
  path: `${process.env.PATH}:/usr/sbin`,
});

const sitePath = path.join(import.meta.dirname, '../../deploy/nginx/semestay.conf');

/** Runs the shipped configuration on loopback. Only its ports, TLS and log path are replaced. */
export async function startNginx(upstreamPorts: number[]) {
  if (!nginxPath) throw new Error('nginx is not on PATH or in /usr/sbin');
  const directory = await mkdtemp(path.join(tmpdir(), 'semestay-nginx-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const site = (await readFile(sitePath, 'utf8'))
    .replace(/:800([12])/g, (_match, number) => `:${upstreamPorts[number - 1]}`)
    .replace(/^ *(ssl_|listen \[::\]).*/gm, '')
    .replace('listen 80;', `listen 127.0.0.1:${await findFreePort()};`)
    .replace(/listen 443.*/, `listen 127.0.0.1:${port};`)
    .replace('/var/log/nginx', directory);
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((name) => `${name}_temp_path ${name};`)
    .join('\n');
  await writeFile(
    path.join(directory, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; error_log stderr; events {}
     http { ${temporaryPaths} ${site} }`,
  );

  const nginx = spawnProcess(nginxPath, ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr']);
  await nginx.waitUntil(() => isUrlServing(`${url}/health`));
  return {
    url,
    async stop() {
      await nginx.stop();
      await rm(directory, { recursive: true });
    },
  };
}

import { join } from 'node:path';
import express, { Router, type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { runExpo } from '../expo-cli';

const DEV_ROOT = join(__dirname, '..');
const BUILD = join(DEV_ROOT, 'dist');

/** The address of a running `npm run dev`, whose bundle then takes the place of a build. */
const { DEV_SERVER } = process.env;

export async function buildWeb(): Promise<void> {
  if (DEV_SERVER) return;
  await runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', BUILD], DEV_ROOT);
}

export function webBuildFiles(): RequestHandler {
  if (DEV_SERVER) return createProxyMiddleware({ target: DEV_SERVER });
  return Router().use(express.static(BUILD), (_request, response) => {
    response.sendFile('index.html', { root: BUILD });
  });
}

import { rm } from 'node:fs/promises';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Builds the preview for production and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  const outDir = path.join(REPOSITORY_ROOT, `.cache/preview-${process.pid}`);
  const config = {
    configFile: path.join(REPOSITORY_ROOT, 'dev/vite.config.mts'),
    logLevel: 'warn' as const,
    build: { outDir },
  };
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });

  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('The preview server has no local URL');
  }
  return {
    url,
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}

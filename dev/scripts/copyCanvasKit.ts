// The browser preview draws Skia charts with CanvasKit, which Expo serves from dev/public.
import { cpSync } from 'node:fs';
import path from 'node:path';

const sourceDirectory = path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'));
cpSync(sourceDirectory, path.join(__dirname, '../public'), { recursive: true });

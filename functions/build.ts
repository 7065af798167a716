import path from 'node:path';
import { bundleFunctions } from './bundleFunctions';

bundleFunctions(path.join(__dirname, 'src/index.ts'), path.join(__dirname, 'lib/index.js')).catch(
  (error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  },
);

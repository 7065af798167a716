import { build } from 'esbuild';
import functionsPackage from './package.json';

/** Bundles `entryFile` into one file, because a deploy uploads nothing outside `functions/`. */
export async function bundleFunctions(entryFile: string, outputFile: string) {
  const { metafile } = await build({
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(functionsPackage.dependencies),
    metafile: true,
  });
  return { inputFiles: Object.keys(metafile.inputs) };
}

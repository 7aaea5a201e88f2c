import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleFaults, inMegabytes } from './bundleRules';

const appRoot = path.resolve(__dirname, '..');

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const inPackage = (name: string, file: string): string =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

const cli = inPackage('react-native', 'cli.js');
const hermesc = inPackage(
  'hermes-compiler',
  `hermesc/${HERMES_COMPILERS[process.platform] ?? 'linux64-bin/hermesc'}`,
);

const run = (program: string, args: string[]): void => {
  execFileSync(program, args, { cwd: appRoot, stdio: ['ignore', 'ignore', 'inherit'] });
};

for (const platform of ['android', 'ios']) {
  const folder = path.join(appRoot, 'dist', platform);
  const script = path.join(folder, 'index.bundle');
  const sourceMap = `${script}.map`;
  const bytecode = path.join(folder, 'index.hbc');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  run(process.execPath, [
    cli,
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--max-workers=2',
    `--platform=${platform}`,
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);

  const bytes = statSync(script).size;
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8')) as { sources: string[] };
  console.log(
    `${platform}: ${sources.length} modules, ${inMegabytes(bytes)} of JavaScript, ${inMegabytes(statSync(bytecode).size)} of bytecode`,
  );
  for (const fault of findBundleFaults({ bytes, sources }, path.dirname(appRoot))) {
    console.error(`The ${platform} bundle ${fault}.`);
    process.exitCode = 1;
  }
}

const { execFileSync } = require('node:child_process');

// Tests of real processes run what `npm run build` makes of today's source.
module.exports = async () => {
  const build = require.resolve('../../server/build.ts');
  execFileSync(process.execPath, ['--import', 'tsx', build], { stdio: 'inherit' });
};

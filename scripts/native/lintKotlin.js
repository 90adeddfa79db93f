// Runs ktlint over all Kotlin sources, or over the given paths. `--format` fixes what it can.
import {spawnSync} from 'node:child_process';
import {parseArgs} from 'node:util';

const ALL_SOURCES = ['android/**/*.kt', 'android/**/*.kts', '!**/build/**'];

const {values, positionals: paths} = parseArgs({
  allowPositionals: true,
  options: {format: {type: 'boolean'}},
});

const {error, status} = spawnSync(
  'ktlint',
  [
    '--relative',
    ...(values.format ? ['--format'] : []),
    ...(paths.length > 0 ? paths : ALL_SOURCES),
  ],
  {stdio: 'inherit'},
);
if (error) {
  console.error(`Cannot run ktlint, which must be on PATH: ${error.message}`);
}
process.exitCode = status ?? 1;

import {runReplay} from './runReplay';

// npm changes to the project's root, and keeps the caller's directory in INIT_CWD.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

runReplay(process.argv.slice(2), workingDirectory).then(console.log, error => {
  console.error(error.message);
  process.exitCode = 1;
});

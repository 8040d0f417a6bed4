import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { ROOT_DIRECTORY } from './environment.js';
import { SetupError } from './setupError.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_TIMEOUT_MS = 20_000;
const SIGNAL_EXIT_CODE_BASE = 128;

const runningProcesses = new Set();
let isStopping = false;

/**
 * Starts a child process in the project root, to be stopped when the supervised script ends.
 * Returns `{child, exited}`; `exited` resolves to the exit code.
 */
export function startProcess(command, commandArguments, { env, ...options } = {}) {
  if (isStopping)
    throw new SetupError(`${command} was not started because the script is stopping.`);
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const exited = new Promise((resolve, reject) => {
    child.once('error', (error) =>
      reject(new SetupError(`Could not start ${command}: ${error.message}`)),
    );
    child.once('exit', (exitCode) => resolve(exitCode ?? 1));
  }).finally(() => runningProcesses.delete(runningProcess));
  const runningProcess = { child, exited };
  runningProcesses.add(runningProcess);
  return runningProcess;
}

/** Like `startProcess`, for the Node that runs this script. */
export function startNode(nodeArguments, options) {
  return startProcess(process.execPath, nodeArguments, options);
}

async function stopProcess({ child, exited }) {
  child.kill('SIGINT');
  await Promise.race([exited, delay(STOP_TIMEOUT_MS)]);
  child.kill('SIGKILL');
}

function waitForStopSignal() {
  return new Promise((resolve) => {
    // The listeners stay, so that a second Ctrl-C cannot end this process before its children.
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]));
    }
  });
}

/** Runs `main` until it returns an exit code, throws or is interrupted; then stops every child and exits. */
export async function supervise(main) {
  let exitCode = 1;
  try {
    exitCode = await Promise.race([waitForStopSignal(), main()]);
  } catch (error) {
    const isUsageError =
      error instanceof SetupError || String(error.code).startsWith('ERR_PARSE_ARGS');
    console.error(isUsageError ? error.message : error);
  }
  isStopping = true;
  await Promise.allSettled([...runningProcesses].map(stopProcess));
  process.exit(exitCode);
}

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { API_URL } from './environment';

/** Runs the production `splitline` command on the test server's database, and returns its output. */
export async function runOperatorCommand(name: string, flags: Record<string, string>) {
  const database = (await (await fetch(`${API_URL}/dev/database`)).json()) as { name: string };
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  databaseUrl.pathname = database.name;
  const flagArguments = Object.entries(flags).map(([flag, value]) => `--${flag}=${value}`);
  const { stdout } = await promisify(execFile)(
    'go',
    ['-C', 'server', 'run', './cmd/splitline', name, ...flagArguments],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl.href },
    },
  );
  return stdout;
}

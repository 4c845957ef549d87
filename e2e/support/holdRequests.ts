import type { Device } from './Device';
import { API_URL } from './environment';

/** Leaves the requests that match `pathPattern` unanswered. The returned function fails them all. */
export async function holdRequests({ context }: Device, pathPattern: string) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await context.route(`${API_URL}${pathPattern}`, (route) => failure.then(() => route.abort()));
  return failRequests;
}

import { vi } from 'vitest';

/** The part of `XMLHttpRequest` that axios uses. It opens no connection. */
export class FakeRequest extends EventTarget {
  readonly upload = new EventTarget();
  readonly headers: Record<string, string> = {};
  readonly open = vi.fn();
  readonly send = vi.fn();
  readonly abort = vi.fn();
  onloadend: (() => void) | null = null;

  setRequestHeader(name: string, value: string): void {
    this.headers[name] = value;
  }

  respond(status: number, body: string | ArrayBuffer, headerLines = ''): void {
    Object.assign(this, {
      status,
      response: body,
      responseText: body,
      getAllResponseHeaders: () => headerLines,
    });
    this.onloadend?.();
  }
}

/** Returns a function that resolves to the latest request. It needs fake timers. */
export function installFakeRequests(): () => Promise<FakeRequest> {
  const requests: FakeRequest[] = [];
  vi.stubGlobal('XMLHttpRequest', function createRequest() {
    const request = new FakeRequest();
    requests.push(request);
    return request;
  });
  return async () => {
    await vi.advanceTimersByTimeAsync(0);
    const request = requests.at(-1);
    if (request === undefined) throw new Error('No request was sent.');
    return request;
  };
}

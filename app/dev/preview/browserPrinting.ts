import { createFakePrinting, type FakePrinting } from '../fakes/fakePrinting';

export function createBrowserPrinting(): FakePrinting {
  return createFakePrinting();
}

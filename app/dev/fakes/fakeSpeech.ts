import type { Speech } from '@/platform/speech';

export interface FakeSpeech extends Speech {}

export function createFakeSpeech(): FakeSpeech {
  return {};
}

export interface LearnServices {}

export function createLearnServices(_: unknown): LearnServices {
  return {};
}

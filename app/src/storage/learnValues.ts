export interface LearnValues {}

export function createLearnValues(_: unknown): LearnValues {
  return {};
}

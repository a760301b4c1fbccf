/** Each step's label, and its share of the whole in percent. An operation can skip steps. */
const STEPS = {
  checking: { label: 'Checking your backup', start: 0, end: 5 },
  downloading: { label: 'Downloading', start: 5, end: 20 },
  derivingKey: { label: 'Preparing your key', start: 20, end: 25 },
  decrypting: { label: 'Unlocking', start: 25, end: 35 },
  validating: { label: 'Checking your entries', start: 35, end: 45 },
  merging: { label: 'Adding your entries', start: 45, end: 60 },
  encrypting: { label: 'Encrypting', start: 60, end: 80 },
  uploading: { label: 'Uploading', start: 80, end: 100 },
};
export type BackupStep = keyof typeof STEPS;

export interface BackupProgress {
  label: string;
  /** An integer from 0 to 100. */
  percent: number;
}

/** `fraction` is the completed part of `step`, from 0 to 1. */
export function getBackupProgress(step: BackupStep, fraction: number): BackupProgress {
  const { label, start, end } = STEPS[step];
  return { label, percent: Math.round(start + (end - start) * Math.min(1, fraction)) };
}

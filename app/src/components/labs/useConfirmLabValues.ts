import { listImplausibleValues } from '@/domain/labs/labFields';

import { useConfirm } from '../feedback/DialogProvider';

/** Returns a function that asks about values that suggest the wrong unit, and resolves to true to use them. */
export function useConfirmLabValues(): (values: Record<string, number | null>) => Promise<boolean> {
  const confirm = useConfirm();
  return async (values) => {
    const implausibleValues = listImplausibleValues(values);
    if (implausibleValues.length === 0) return true;
    return confirm({
      title: 'Is the unit right?',
      body: `This is unusually low:\n${implausibleValues.join('\n')}\n\nCheck the unit printed on your report. You can change it beside the number.`,
      confirmLabel: 'Yes, it’s right',
      cancelLabel: 'Let me check',
    });
  };
}

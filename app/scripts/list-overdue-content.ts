import { toLocalDate } from '@/domain/dates/localDate';

import { listContentItems } from './library/contentInventory';
import { formatOverdueReport } from './library/overdueReport';

console.log(formatOverdueReport(listContentItems(), toLocalDate(new Date())));

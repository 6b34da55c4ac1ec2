import type {Access} from '../../services/settings/AccessService';
import {countOf} from '../../utils/countOf';
import {localTime, timeFormat} from '../../utils/localDays';
import type {IconName} from '../Icon';

interface AccessWording {
  icon: IconName;
  summary: string;
  explanation: string;
}

export const describeAccess = (access: Access): AccessWording => {
  const left = `${countOf(access.daysLeft, 'day')} left`;
  const end = localTime(access.endsAt).format(`ll [at] ${timeFormat()}`);
  switch (access.status) {
    case 'trial':
      return {
        icon: 'clock-outline',
        summary: `Free trial · ${left}`,
        explanation: `Every feature is yours until ${end}.`,
      };
    case 'active':
      return {
        icon: 'check-circle-outline',
        summary: `Active · ${left}`,
        explanation: `Your subscription runs until ${end}.`,
      };
    case 'grace':
      return {
        icon: 'cloud-off-outline',
        summary: `Not confirmed · ${left}`,
        explanation: `The store hasn't confirmed your renewal. You can keep editing until ${end}.`,
      };
    case 'expired':
      return {
        icon: 'lock-outline',
        summary: 'Expired',
        explanation: 'The app is read-only until you subscribe.',
      };
  }
};

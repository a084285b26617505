import type { Severity } from '@care/domain/interactions/interaction-flag';

import type { IconName } from '../../ui/icon.tsx';
import type { Tone } from '../../ui/tone.ts';

export const severityStyles: Record<Severity, { label: string; tone: Tone; icon: IconName }> = {
  serious: { label: 'Serious interaction', tone: 'serious', icon: 'alert-octagon-outline' },
  caution: { label: 'Use with caution', tone: 'caution', icon: 'alert-outline' },
  info: { label: 'Good to know', tone: 'neutral', icon: 'information-outline' },
};

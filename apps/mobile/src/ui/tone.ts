import { useAppTheme } from './theme.ts';

/** `serious` is red: for serious interactions, duplicate doses, emergencies and destructive actions. */
export type Tone = 'neutral' | 'positive' | 'caution' | 'serious';

export function useToneColors(tone: Tone): { backgroundColor: string; color: string } {
  const { colors } = useAppTheme();
  return {
    neutral: { backgroundColor: colors.surfaceVariant, color: colors.onSurface },
    positive: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
    caution: { backgroundColor: colors.tertiaryContainer, color: colors.onTertiaryContainer },
    serious: { backgroundColor: colors.errorContainer, color: colors.onErrorContainer },
  }[tone];
}

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { parseNumber } from '../../utils/i18n/parseNumber';
import { clamp } from '../../utils/thermal/clamp';
import type { Limits } from '../../utils/thermal/Conditions';
import { roundTo } from '../../utils/thermal/units';
import { typography } from '../theme/tokens';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export interface NumberFieldProps {
  label: string;
  /** Null leaves the field empty. */
  value: number | null;
  onChange: (value: number) => void;
  limits: Limits;
  step: number;
  /** Input is rounded to this precision, so the displayed value equals the stored value. */
  decimals: number;
  unitSymbol?: string;
  disabled?: boolean;
}

/** A numeric input with step buttons. Commits on blur; invalid input leaves `value` unchanged. */
export function NumberField(props: NumberFieldProps): ReactNode {
  const { label, value, onChange, limits, step, decimals, unitSymbol, disabled } = props;
  const { notices } = useStores();
  const { t, number } = useFormatter();
  const [typed, setTyped] = useState<{ text: string; over: number | null; refusal?: string } | null>(null);
  if (typed && typed.over !== value) setTyped(null);
  const parsed = typed && parseNumber(typed.text, limits, unitSymbol);

  function change(next: number): void {
    setTyped(null);
    onChange(clamp(roundTo(next, decimals), limits.min, limits.max));
  }

  function stepBy(steps: number): void {
    const from = parsed && 'value' in parsed ? parsed.value : value;
    if (from !== null) change(from + steps * step);
  }

  function commit(refuse: (refusal: string) => void): void {
    if (!parsed) return;
    if ('value' in parsed) return change(parsed.value);
    const [min, max] = [limits.min, limits.max].map((each) => number(each, decimals));
    refuse(
      t(parsed.problem === 'ambiguous' ? 'common.number.ambiguous' : 'common.number.refused', {
        min,
        max,
      }),
    );
  }

  const commitInPlace = (): void => commit((refusal) => setTyped(typed && { ...typed, refusal }));
  // Unmounting fires no blur event, so commit pending input in the effect cleanup.
  const commitOnRemoval = useEffectEvent(() =>
    commit((refusal) => notices.showWarning(() => `${label}: ${refusal}`)),
  );
  useEffect(() => () => commitOnRemoval(), []);

  return (
    <TextField
      label={unitSymbol ? `${label} (${unitSymbol})` : label}
      value={typed?.text ?? (value === null ? '' : number(value, decimals))}
      error={typed?.refusal}
      readOnly={disabled}
      keyboardType="numeric"
      returnKeyType="done"
      maxLength={16}
      selectTextOnFocus
      onChangeText={(text) => setTyped({ text, over: value })}
      onBlur={commitInPlace}
      style={styles.input}
      before={
        <IconButton
          raised
          icon={Minus}
          label={t('common.number.decrease', { label })}
          disabled={disabled || value === null || value <= limits.min}
          onPress={() => stepBy(-1)}
        />
      }
      after={
        <IconButton
          raised
          icon={Plus}
          label={t('common.number.increase', { label })}
          disabled={disabled || value === null || value >= limits.max}
          onPress={() => stepBy(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ input: { ...typography.title, textAlign: 'center' } });

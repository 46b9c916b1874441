import { useNavigation } from '@react-navigation/native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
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
  /** Called on each keystroke, before the input is committed through `onChange`. */
  onEdit?: () => void;
  limits: Limits;
  step: number;
  /** Input is rounded to this precision, so the displayed value equals the stored value. */
  decimals: number;
  unitSymbol?: string;
  disabled?: boolean;
}

interface PendingInput {
  readonly text: string;
  /** The `value` being edited. An external change of `value` discards the input. */
  readonly baseValue: number | null;
  readonly error?: string;
}

/** A numeric input with step buttons. Commits when editing ends; invalid input leaves `value` unchanged. */
export function NumberField(props: NumberFieldProps): ReactNode {
  const { label, value, onChange, onEdit, limits, step, decimals, unitSymbol, disabled } = props;
  const navigation = useNavigation();
  const { notices } = useStores();
  const { t, number } = useFormatter();
  const [pending, setPending] = useState<PendingInput | null>(null);
  if (pending && pending.baseValue !== value) setPending(null);
  const parsed = pending && parseNumber(pending.text, limits, unitSymbol);

  function commitValue(nextValue: number): void {
    setPending(null);
    onChange(clamp(roundTo(nextValue, decimals), limits.min, limits.max));
  }

  function stepValue(direction: 1 | -1): void {
    const currentValue = parsed && 'value' in parsed ? parsed.value : value;
    if (currentValue !== null) commitValue(currentValue + direction * step);
  }

  function commitInput(showError: (error: string) => void): void {
    // Unplugging removes the screen mid-typing, and a partial number must not be applied.
    if (!parsed || !navigation.isFocused()) return;
    if ('value' in parsed) return commitValue(parsed.value);
    const range = { min: number(limits.min, decimals), max: number(limits.max, decimals) };
    showError(t(parsed.problem === 'ambiguous' ? 'common.number.ambiguous' : 'common.number.refused', range));
  }

  function endEditing(): void {
    commitInput((error) => setPending(pending && { ...pending, error }));
  }

  // Neither Android's Back button, which hides the keyboard, nor unmounting fires a blur event.
  const handleKeyboardHide = useEffectEvent(endEditing);
  const handleUnmount = useEffectEvent(() =>
    commitInput((error) => notices.showWarning(() => `${label}: ${error}`)),
  );
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => handleKeyboardHide());
    return () => {
      subscription.remove();
      handleUnmount();
    };
  }, []);

  return (
    <TextField
      label={unitSymbol ? `${label} (${unitSymbol})` : label}
      value={pending?.text ?? (value === null ? '' : number(value, decimals))}
      error={pending?.error}
      readOnly={disabled}
      keyboardType="numeric"
      returnKeyType="done"
      maxLength={16}
      selectTextOnFocus
      onChangeText={(text) => {
        setPending({ text, baseValue: value });
        onEdit?.();
      }}
      onBlur={endEditing}
      style={styles.input}
      before={
        <IconButton
          raised
          icon={Minus}
          label={t('common.number.decrease', { label })}
          disabled={disabled || value === null || value <= limits.min}
          onPress={() => stepValue(-1)}
        />
      }
      after={
        <IconButton
          raised
          icon={Plus}
          label={t('common.number.increase', { label })}
          disabled={disabled || value === null || value >= limits.max}
          onPress={() => stepValue(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ input: { ...typography.title, textAlign: 'center' } });

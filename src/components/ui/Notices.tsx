import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import type { Toast } from '../../store/notices';
import { layout } from '../theme/layout';
import { colours, radius, space } from '../theme/tokens';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

const TOAST_MS = { accent: 2500, warn: 7000, danger: 7000 };
/** Positions the toast above Live View's three control rows, in dp. */
const TOAST_BOTTOM = 208;

function ToastView({ toast }: { toast: Toast | null }): ReactNode {
  const { notices, phone } = useStores();
  const format = useFormatter();
  const [inForeground, setInForeground] = useState(true);
  useEffect(() => phone.onForegroundChange(setInForeground), [phone]);
  // The timeout runs only in the foreground, so the user sees why a recording stopped on returning.
  useEffect(() => {
    if (!toast || !inForeground) return undefined;
    const timer = setTimeout(notices.dismissToast, TOAST_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [notices, toast, inForeground]);
  if (!toast) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.toast, { borderColor: colours[toast.tone] }]}>
      <Text>{toast.formatMessage(format)}</Text>
    </View>
  );
}

/** Renders the current toast, confirmation dialog and progress dialog above all screens. */
export function Notices(): ReactNode {
  const { t } = useFormatter();
  const { toast, confirmation, task } = useStore(useStores().notices);
  return (
    <>
      <ToastView toast={toast} />
      {task && (
        <Dialog title={task.title} onDismiss={() => task.cancel?.()}>
          {task.fraction === null ? (
            <ActivityIndicator aria-label={task.title} size="large" color={colours.accent} />
          ) : (
            <ProgressBar label={task.title} fraction={task.fraction} />
          )}
          {task.cancel && <Button label={t('common.cancel')} onPress={task.cancel} />}
        </Dialog>
      )}
      {confirmation && (
        <Dialog title={confirmation.title} onDismiss={() => confirmation.answer(false)}>
          <Text colour="muted">{confirmation.message}</Text>
          <View style={layout.wrap}>
            <Button
              fill
              label={confirmation.decline ?? t('common.cancel')}
              onPress={() => confirmation.answer(false)}
            />
            <Button
              fill
              kind={confirmation.danger ? 'danger' : 'primary'}
              label={confirmation.confirm}
              onPress={() => confirmation.answer(true)}
            />
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: TOAST_BOTTOM,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
    backgroundColor: colours.raised,
    pointerEvents: 'none',
  },
});

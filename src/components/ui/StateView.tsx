import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { layout } from '../theme/layout';
import { colours, space, type Colour } from '../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** Defaults to a spinner. */
  icon?: LucideIcon;
  colour?: Colour;
  title: string;
  /** Tells the user what to do next. */
  message?: string;
  /** Action buttons. */
  children?: ReactNode;
}

/** Replaces content in its empty, loading or error state. */
export function StateView({ icon, colour = 'muted', title, message, children }: Props): ReactNode {
  return (
    <View aria-live="polite" style={[layout.centred, styles.state]}>
      {icon ? (
        <Icon icon={icon} colour={colour} size={40} />
      ) : (
        <ActivityIndicator aria-label={title} size="large" color={colours.accent} />
      )}
      <Text variant="title" centred>
        {title}
      </Text>
      {message ? (
        <Text colour="muted" centred>
          {message}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingView(): ReactNode {
  return <StateView title={useFormatter().t('common.loading')} />;
}

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const format = useFormatter();
  return (
    <StateView
      icon={TriangleAlert}
      colour="danger"
      title={format.t('common.failed')}
      message={format.error(error)}
    >
      <Button label={format.t('common.retry')} onPress={onRetry} />
    </StateView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: space.m, padding: space.xl },
  actions: { alignSelf: 'stretch', gap: space.s, marginTop: space.s },
});

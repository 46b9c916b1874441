import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { AsyncState } from '../../hooks/useAsyncValue';
import { createFormatter } from '../../utils/i18n/Formatter';
import { bestLanguage } from '../../utils/i18n/languages';
import { layout } from '../theme/layout';
import { colours } from '../theme/tokens';
import { Button } from './Button';
import { StateView } from './StateView';

/** Rendered before fonts and settings have loaded, so it must not use the stores. */
export function StartupScreen({
  state,
  languages,
}: {
  state: AsyncState<unknown>;
  languages: string[];
}): ReactNode {
  if (state.status !== 'failed')
    return <ActivityIndicator size="large" color={colours.accent} style={layout.fill} />;
  const { t, error } = createFormatter(bestLanguage(languages), 'C');
  return (
    <StateView icon={TriangleAlert} colour="danger" title={t('common.failed')} message={error(state.error)}>
      <Button label={t('common.retry')} onPress={state.retry} />
    </StateView>
  );
}

import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import type { Routes } from '../routes';
import { PAGE_NAMES, PAGES } from './pages';
import { Topic } from './Topic';

export function GuidePageScreen({ navigation, route }: StackScreenProps<Routes, 'GuidePage'>): ReactNode {
  const { t } = useFormatter();
  const { page } = route.params;
  const next = PAGE_NAMES.at(PAGE_NAMES.indexOf(page) + 1);
  return (
    // `key` resets the scroll position when `page` changes.
    <Screen key={page} scrollable title={t(`guide.pages.${page}.title`)}>
      {PAGES[page].topics.map((name) => (
        <Topic key={name} name={name} />
      ))}
      {next && (
        <Button
          label={t('guide.next', { page: t(`guide.pages.${next}.title`) })}
          onPress={() => navigation.setParams({ page: next })}
        />
      )}
    </Screen>
  );
}

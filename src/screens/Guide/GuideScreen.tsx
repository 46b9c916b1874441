import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { CompareFigure } from './figures/CompareFigure';
import { PAGE_NAMES, PAGES } from './pages';

export function GuideScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useFormatter();
  return (
    <Screen scrollable title={t('guide.title')}>
      <CompareFigure />
      {PAGE_NAMES.map((page) => (
        <ListRow
          key={page}
          icon={PAGES[page].icon}
          title={t(`guide.pages.${page}.title`)}
          detail={t(`guide.pages.${page}.summary`)}
          onPress={() => navigation.navigate('GuidePage', { page })}
        />
      ))}
    </Screen>
  );
}

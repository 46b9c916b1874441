import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { IconButton } from './IconButton';

/** Opens the Guide at `page`. */
export function GuideButton({ page }: ReactNavigation.RootParamList['GuidePage']): ReactNode {
  const navigation = useNavigation();
  const { t } = useFormatter();
  return (
    <IconButton
      icon={BookOpen}
      label={t('common.help')}
      onPress={() => navigation.navigate('GuidePage', { page })}
    />
  );
}

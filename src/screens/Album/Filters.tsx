import { sort } from 'd3-array';
import Calendar from 'lucide-react-native/icons/calendar';
import Shapes from 'lucide-react-native/icons/shapes';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/theme/layout';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { Note } from '../../components/ui/Note';
import { Sheet } from '../../components/ui/Sheet';
import { useFormatter } from '../../hooks/useFormatter';
import { listPeriods, type AlbumFilter } from '../../utils/album/AlbumFilter';
import { normalizeTag, deduplicateTags } from '../../utils/album/tags';
import { CAPTURE_KINDS, type Capture } from '../../utils/formats/Capture';
import type { Formatter } from '../../utils/i18n/Formatter';

export type FilterName = keyof AlbumFilter;

const ICONS = { date: Calendar, tag: Tag, kind: Shapes };

function formatFilterValue(
  name: FilterName,
  { date, tag, kind }: AlbumFilter,
  { t, month }: Formatter,
): string | null {
  if (name === 'tag') return tag;
  if (name === 'kind') return kind && t(`album.kinds.${kind}`);
  return typeof date === 'number' ? month(new Date(date)) : date && t(`album.filters.${date}`);
}

export function FilterChips({
  filter,
  onOpen,
}: {
  filter: AlbumFilter;
  onOpen: (name: FilterName) => void;
}): ReactNode {
  const format = useFormatter();
  return (
    <ChipRow>
      {(['date', 'tag', 'kind'] as const).map((name) => (
        <Chip
          key={name}
          role="button"
          icon={ICONS[name]}
          label={formatFilterValue(name, filter, format) ?? format.t(`album.filters.${name}`)}
          selected={filter[name] !== null}
          onPress={() => onOpen(name)}
        />
      ))}
    </ChipRow>
  );
}

interface Props {
  name: FilterName;
  captures: readonly Capture[];
  filter: AlbumFilter;
  onClose: (filter: AlbumFilter) => void;
}

export function FilterSheet({ name, captures, filter, onClose }: Props): ReactNode {
  const format = useFormatter();
  const { t } = format;
  const values = {
    date: () => listPeriods(captures),
    tag: () => sort(deduplicateTags(captures.flatMap(({ tags }) => tags)), normalizeTag),
    kind: () => CAPTURE_KINDS,
  }[name]();
  return (
    <Sheet title={t(`album.filters.${name}`)} onClose={() => onClose(filter)}>
      {values.length === 0 && <Note>{t('album.filters.noTags')}</Note>}
      <View role="radiogroup" style={layout.wrap}>
        {[null, ...values].map((value) => {
          const next = { ...filter, [name]: value };
          return (
            <Chip
              key={value ?? ''}
              fill
              label={formatFilterValue(name, next, format) ?? t('album.filters.all')}
              selected={value === filter[name]}
              onPress={() => onClose(next)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

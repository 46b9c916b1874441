import type { TFunction } from 'i18next';
import { MATERIALS, type Material, type MaterialGroup } from '../thermal/materials';

export interface MaterialSection {
  readonly group: MaterialGroup;
  readonly materials: readonly Material[];
}

/** Lower case and without accents, as people type on site. `ł` is the one letter that does not decompose. */
function plain(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l');
}

/** The materials whose name or group holds every word of the query. */
export function searchMaterials(query: string, t: TFunction): MaterialSection[] {
  const words = plain(query).split(/\s+/);
  return (Object.keys(MATERIALS) as MaterialGroup[]).flatMap((group) => {
    const all: readonly Material[] = MATERIALS[group];
    const materials = all.filter(({ id }) => {
      const text = plain(`${t(`materials.names.${id}`)} ${t(`materials.groups.${group}`)}`);
      return words.every((word) => text.includes(word));
    });
    return materials.length > 0 ? [{ group, materials }] : [];
  });
}

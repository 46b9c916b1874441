import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { EMISSIVITY_STEPS } from '../../components/instrument/EmissivityField';
import { PalettePicker } from '../../components/instrument/PalettePicker';
import { layout } from '../../components/theme/layout';
import { RadioGroup } from '../../components/ui/RadioGroup';
import { NumberField } from '../../components/ui/NumberField';
import { Screen } from '../../components/ui/Screen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../hooks/useStores';
import { LANGUAGE_CHOICES } from '../../utils/formats/Settings';
import { UNITS } from '../../utils/thermal/units';

/** Endonyms, which users recognize whatever the current language is. */
const LANGUAGE_NAMES = { en: 'English', pl: 'Polski', de: 'Deutsch', es: 'Español' };

export function SettingsScreen(): ReactNode {
  const { settings, phone } = useStores();
  const current = useStore(settings);
  const { t } = current.format;
  return (
    <Screen scrollable title={t('settings.title')}>
      <RadioGroup
        label={t('settings.language')}
        options={LANGUAGE_CHOICES}
        getLabel={(language) => (language === 'system' ? t('settings.system') : LANGUAGE_NAMES[language])}
        value={current.language}
        onChange={(language) => settings.updateSettings({ language })}
      />
      <RadioGroup
        label={t('settings.unit')}
        options={UNITS}
        getLabel={(unit) => `°${unit}`}
        value={current.unit}
        onChange={(unit) => settings.updateSettings({ unit })}
      />
      <View style={layout.stack}>
        <Text variant="label">{t('settings.defaultPalette')}</Text>
        <PalettePicker value={current.palette} onChange={(palette) => settings.updateSettings({ palette })} />
      </View>
      <NumberField
        label={t('settings.defaultEmissivity')}
        {...EMISSIVITY_STEPS}
        value={current.defaultEmissivity}
        onChange={(defaultEmissivity) => settings.updateSettings({ defaultEmissivity })}
      />
      <SwitchRow
        title={t('settings.deleteAfterUpload')}
        detail={t('settings.deleteAfterUploadHint')}
        value={current.deleteAfterUpload}
        onChange={(deleteAfterUpload) => settings.updateSettings({ deleteAfterUpload })}
      />
      <View style={layout.stack}>
        <Text role="heading" variant="strong">
          {t('settings.privacyTitle')}
        </Text>
        <Text colour="muted">{t('settings.privacy')}</Text>
        <Text colour="muted">{t('settings.noBackup')}</Text>
      </View>
      <Text variant="label">{t('settings.version', { version: phone.appVersion })}</Text>
    </Screen>
  );
}

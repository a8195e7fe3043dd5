import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Columns } from '@/components/ui/Columns';
import { Segments } from '@/components/ui/Segments';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { languages } from '@/locales';
import { themes } from '@/store/preferences';

export function AppearanceSection() {
  const { t } = useWording();
  const { preferences } = useStores();
  const current = useStore(preferences);
  return (
    <Card large title={t('settings.appearance')}>
      <Columns>
        <Segments
          label={t('common.language')}
          options={languages.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
          value={current.language}
          onChange={(language) => preferences.setState({ language })}
        />
        <Segments
          label={t('settings.theme')}
          options={themes.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={current.theme}
          onChange={(theme) => preferences.setState({ theme })}
        />
      </Columns>
      <Checkbox
        label={t('settings.characterKeys')}
        value={current.characterKeys}
        onChange={(characterKeys) => preferences.setState({ characterKeys })}
      />
    </Card>
  );
}

import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { appearanceChanged, selectAppearance } from '@/store/slices/preferencesSlice';

import { SettingsSection } from './SettingsSection';

export function AppearanceSection(): ReactElement {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);

  return (
    <SettingsSection title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={[
          { value: 'system', label: 'System', icon: Smartphone },
          { value: 'light', label: 'Light', icon: Sun },
          { value: 'dark', label: 'Dark', icon: Moon },
        ]}
        value={appearance}
        onChange={(value) => dispatch(appearanceChanged(value))}
      />
    </SettingsSection>
  );
}

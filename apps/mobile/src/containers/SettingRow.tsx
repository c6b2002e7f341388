import { useState } from 'react';

import { ListRow } from '../components/ListRow';
import { OptionSheet, type Option } from '../components/OptionSheet';
import { useToast } from '../components/ToastProvider';
import type { Settings } from '../domain/settings';
import { useSettings } from '../hooks/useSettings';

interface SettingRowProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  description?: string;
  options: Option<Settings[Name]>[];
}

/** Shows one setting's value and opens a sheet that changes it. */
export function SettingRow<Name extends keyof Settings>({
  name,
  label,
  description,
  options,
}: SettingRowProps<Name>) {
  const { settings, updateSettings } = useSettings();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find(({ value }) => value === settings[name]);

  function handleSelect(value: Settings[Name]) {
    updateSettings({ [name]: value }).catch(() =>
      showToast({ message: "Couldn't save that setting", isError: true }),
    );
  }

  return (
    <>
      <ListRow
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          subtitle={description}
          options={options}
          selectedValue={settings[name]}
          onSelect={handleSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

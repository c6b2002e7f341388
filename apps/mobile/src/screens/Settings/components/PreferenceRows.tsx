import { SettingRow } from '../../../containers/SettingRow';
import { listRadiusOptions } from '../../../domain/pubs/nearby';
import { useSettings } from '../../../hooks/useSettings';

export function PreferenceRows() {
  const { distanceUnit } = useSettings().settings;
  return (
    <>
      <SettingRow
        name="radiusM"
        label="Default radius"
        description="How far Discover looks for pubs"
        options={listRadiusOptions(distanceUnit)}
      />
      <SettingRow
        name="distanceUnit"
        label="Distances"
        options={[
          { value: 'km', label: 'Kilometres' },
          { value: 'miles', label: 'Miles' },
        ]}
      />
      <SettingRow
        name="unitsDisplay"
        label="Units display"
        description="Which figure leads in your drink log"
        options={[
          { value: 'units', label: 'Units first' },
          { value: 'pints', label: 'Pints first' },
        ]}
      />
      <SettingRow
        name="appearance"
        label="Appearance"
        options={[
          { value: 'system', label: 'System' },
          { value: 'light', label: 'Light' },
          { value: 'dark', label: 'Dark' },
        ]}
      />
    </>
  );
}

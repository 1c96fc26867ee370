import type { Permission } from '@betimes/shared/schemas/settings';
import { useId } from 'react';
import { setLocale, setPermission, setTextScale, setZone } from '../phone/controls';
import { usePhone } from '../phone/state';
import { OFFERED_REGIONS } from '../stand-ins/region';

const orBrowsers = (values: string[]): [string, string][] => [
  ['', 'Same as the browser'],
  ...values.map((value): [string, string] => [value, value]),
];

const ZONES = orBrowsers([...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])]);
const REGIONS = orBrowsers(Object.keys(OFFERED_REGIONS));
const PERMISSIONS: [Permission, string][] = [
  ['unknown', 'Not asked yet'],
  ['granted', 'Granted'],
  ['denied', 'Denied'],
];
const TEXT_SIZES = [1, 1.25, 1.5].map((scale): [string, string] => [`${scale}`, `${scale * 100}%`]);

interface SettingProps<Value> {
  label: string;
  value: Value;
  options: [value: Value, name: string][];
  onChange(value: Value): void;
}

function Setting<Value extends string>({ label, value, options, onChange }: SettingProps<Value>) {
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
    </div>
  );
}

export function PhoneSettings() {
  const zone = usePhone((phone) => phone.zone ?? '');
  const locale = usePhone((phone) => phone.locale ?? '');
  const permission = usePhone((phone) => phone.permission);
  const textScale = usePhone((phone) => String(phone.textScale));
  return (
    <section aria-label="Phone">
      <Setting
        label="Time zone"
        value={zone}
        options={ZONES}
        onChange={(name) => setZone(name || null)}
      />
      <Setting
        label="Region"
        value={locale}
        options={REGIONS}
        onChange={(tag) => setLocale(tag || null)}
      />
      <Setting
        label="Permission"
        value={permission}
        options={PERMISSIONS}
        onChange={setPermission}
      />
      <Setting
        label="Text size"
        value={textScale}
        options={TEXT_SIZES}
        onChange={(scale) => setTextScale(Number(scale))}
      />
    </section>
  );
}

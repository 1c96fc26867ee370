import { existsSync, readFileSync } from 'node:fs';
import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useEffect } from 'react';
import { TextInput } from 'react-native';
import type { PdfProps } from 'react-native-pdf';

/** The date picker as a field of wall time. Without a zone it uses the phone's, far from UTC. */
export function FakeDateTimePicker(props: IOSNativeProps) {
  const { value, mode, timeZoneName: zone = 'Pacific/Kiritimati' } = props;
  const shown = DateTime.fromJSDate(value, { zone });
  const [date, time] = [shown.toFormat('yyyy-MM-dd'), shown.toFormat('HH:mm')];

  function choose(text: string) {
    const wall = mode === 'time' ? `${date}T${text}` : `${text}T${time}`;
    const chosen = DateTime.fromISO(wall, { zone });
    const nativeEvent = { timestamp: chosen.toMillis(), utcOffset: chosen.offset };
    props.onValueChange?.({ nativeEvent }, chosen.toJSDate());
  }

  return (
    <TextInput
      accessibilityLabel={props.accessibilityLabel}
      value={mode === 'time' ? time : date}
      onChangeText={choose}
    />
  );
}

/** react-native-pdf, which decodes its path twice. */
export function FakePdf({ source, onLoadComplete, onError }: PdfProps) {
  const uri = (typeof source === 'object' && source.uri) || '';
  useEffect(() => {
    const path = decodeURIComponent(decodeURIComponent(uri.replace('file://', '')));
    const content = existsSync(path) ? readFileSync(path, 'latin1') : '';
    const pageCount = content.match(/\/Type \/Page\b/g)?.length;
    if (!pageCount) onError?.(new Error(`Load pdf failed. path=${path}`));
    else if (content.includes('/Encrypt')) onError?.(new Error('Password required'));
    else onLoadComplete?.(pageCount, path, { width: 612, height: 792 });
  }, [uri, onLoadComplete, onError]);
  return null;
}

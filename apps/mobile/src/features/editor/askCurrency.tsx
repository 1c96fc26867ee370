import { currencyOf } from '@betimes/shared/currencies';
import { Chip, ChipGroup } from '../../components/Chip';
import { ask } from '../../components/overlays/dialogs';
import { Prompt } from '../../components/overlays/Prompt';

const COMMON = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY'];
const MOST_OFFERED = 6;

export function askCurrency(current: string, phoneCurrency: string): Promise<string | undefined> {
  const offered = [...new Set([phoneCurrency, current, ...COMMON])].slice(0, MOST_OFFERED);
  function check(text: string) {
    const value = currencyOf(text, phoneCurrency);
    return value ? { value } : { error: 'Enter a currency code, such as CHF or INR.' };
  }
  return ask<string>('Currency', (close) => (
    <>
      <ChipGroup>
        {offered.map((code) => (
          <Chip key={code} text={code} selected={code === current} onPress={() => close(code)} />
        ))}
      </ChipGroup>
      <Prompt
        input={{
          label: 'Currency code',
          placeholder: 'Other, such as CHF',
          autoFocus: false,
          autoCapitalize: 'characters',
          autoCorrect: false,
        }}
        submitLabel="Done"
        check={(text) => check(text.trim() || current)}
        onDone={close}
      />
    </>
  ));
}

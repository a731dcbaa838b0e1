import {useState} from 'react';
import {TextField} from '../../components/form/TextField';
import {SectionCard} from '../../components/SectionCard';
import {useSettings} from '../../contexts/SettingsContext';
import {
  isValidCurrencySymbol,
  MAX_CURRENCY_SYMBOL_LENGTH,
} from '../../domain/settings';
import {formatMoney} from '../../utils/formatters';
import {SettingsForm} from './SettingsForm';

const EXAMPLE_AMOUNT = 1_250_000;

export function CurrencySymbolScreen() {
  const {currencySymbol} = useSettings();
  const [text, setText] = useState(currencySymbol);
  const typedSymbol = text.trim();
  const isValid = isValidCurrencySymbol(typedSymbol);

  return (
    <SettingsForm
      title="Currency"
      introduction="The symbol is for display only. No amount is converted."
      patch={isValid ? {currencySymbol: typedSymbol} : null}
      hasUnsavedChanges={typedSymbol !== currencySymbol}>
      <SectionCard>
        <TextField
          label="Symbol"
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          autoCorrect={false}
          hint={`Amounts read ${formatMoney(EXAMPLE_AMOUNT, typedSymbol)}`}
          error={
            isValid
              ? undefined
              : `Enter 1 to ${MAX_CURRENCY_SYMBOL_LENGTH} characters without digits, like CHF or C$`
          }
        />
      </SectionCard>
    </SettingsForm>
  );
}

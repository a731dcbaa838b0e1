import {ActionButton} from '../../components/ActionButton';
import {FieldGrid} from '../../components/form/FieldGrid';
import {NumberField} from '../../components/form/NumberField';
import {SectionCard} from '../../components/SectionCard';
import {useSettings} from '../../contexts/SettingsContext';
import {isEstimableKey} from '../../domain/dealForm/formEvaluation';
import {INPUT_FIELDS, INPUT_SECTIONS} from '../../domain/inputFields';
import {
  DEFAULTABLE_INPUT_KEYS,
  STANDARD_ASSUMPTIONS,
} from '../../domain/settings';
import {SettingsForm} from './SettingsForm';
import {useNumericFields} from './useNumericFields';

export function DefaultAssumptionsScreen() {
  const {customValues, hasUnsavedChanges, getFieldProps, resetFields} =
    useNumericFields({
      keys: DEFAULTABLE_INPUT_KEYS,
      fields: INPUT_FIELDS,
      storedValues: useSettings().defaults,
      standardValues: STANDARD_ASSUMPTIONS,
    });

  return (
    <SettingsForm
      title="Default assumptions"
      introduction="Every new deal starts from these. Saved deals don't change."
      patch={customValues && {defaults: customValues}}
      hasUnsavedChanges={hasUnsavedChanges}>
      {Object.entries(INPUT_SECTIONS).map(([title, keys]) => (
        <SectionCard key={title} title={title}>
          <FieldGrid>
            {keys
              .filter(key => DEFAULTABLE_INPUT_KEYS.includes(key))
              .map(key => (
                <NumberField
                  key={key}
                  {...getFieldProps(key)}
                  hint={
                    isEstimableKey(key) ? 'Blank to estimate it' : undefined
                  }
                />
              ))}
          </FieldGrid>
        </SectionCard>
      ))}
      <ActionButton
        label="Reset to standard"
        variant="secondary"
        icon="refresh"
        onPress={resetFields}
      />
    </SettingsForm>
  );
}

import {FieldGrid} from '../../components/form/FieldGrid';
import {NumberField} from '../../components/form/NumberField';
import {SectionCard} from '../../components/SectionCard';
import {useSettings} from '../../contexts/SettingsContext';
import {TARGET_FIELDS} from '../../domain/inputFields';
import {DEFAULT_SETTINGS} from '../../domain/settings';
import {SettingsForm} from './SettingsForm';
import {useNumericFields} from './useNumericFields';

const TARGET_KEYS = ['targetIrrPct', 'targetDscr'] as const;

export function TargetsScreen() {
  const {customValues, hasUnsavedChanges, getFieldProps} = useNumericFields({
    keys: TARGET_KEYS,
    fields: TARGET_FIELDS,
    storedValues: useSettings().targets,
    standardValues: DEFAULT_SETTINGS.targets,
  });

  return (
    <SettingsForm
      title="Targets"
      introduction="Every deal is screened against these. They stay on this phone, and never appear in a PDF or a deal file."
      patch={
        customValues && {
          targets: {...DEFAULT_SETTINGS.targets, ...customValues},
        }
      }
      hasUnsavedChanges={hasUnsavedChanges}>
      <SectionCard>
        <FieldGrid>
          <NumberField
            {...getFieldProps('targetIrrPct')}
            hint="Sets the most you can pay"
          />
          <NumberField
            {...getFieldProps('targetDscr')}
            hint="Sets the largest loan"
          />
        </FieldGrid>
      </SectionCard>
    </SettingsForm>
  );
}

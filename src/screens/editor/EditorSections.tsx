import {useCallback, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {FieldGrid} from '../../components/form/FieldGrid';
import {NumberField} from '../../components/form/NumberField';
import {TextField} from '../../components/form/TextField';
import {SectionCard} from '../../components/SectionCard';
import {TextButton} from '../../components/TextButton';
import {spacingScale} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '../../domain/deal';
import {toggleRenovation} from '../../domain/dealForm/formUpdates';
import {
  INPUT_SECTIONS,
  RENOVATION_INPUT_KEYS,
  type InputSectionTitle,
} from '../../domain/inputFields';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {formatCount} from '../../utils/formatters';
import {BasisSelector} from './BasisSelector';
import {DerivedFigures} from './DerivedFigures';
import type {DealFormState} from './useDealForm';
import {useFieldProps} from './useFieldProps';

type EditorSectionsProps = {
  formState: DealFormState;
  analysis: DealAnalysis | null;
  onUseComps: () => void;
};

function describeLengthError(isTooLong: boolean, maxLength: number) {
  return isTooLong
    ? `Use ${formatCount(maxLength, 'character')} or fewer`
    : undefined;
}

export function EditorSections({
  formState,
  analysis,
  onUseComps,
}: EditorSectionsProps) {
  const {form, setForm, evaluation} = formState;
  const {currencySymbol} = useSettings();
  const getFieldProps = useFieldProps(formState);
  // The lower cards start off screen, so the first frame does not wait for them.
  const showsLowerCards = useDeferredValue(true, false);
  const setName = useCallback(
    (name: string) => setForm(current => ({...current, name})),
    [setForm],
  );
  const setNotes = useCallback(
    (notes: string) => setForm(current => ({...current, notes})),
    [setForm],
  );

  function renderFields(section: InputSectionTitle) {
    const keys = INPUT_SECTIONS[section].filter(
      key => form.showsRenovation || !RENOVATION_INPUT_KEYS.includes(key),
    );
    return (
      <>
        <FieldGrid>
          {keys.map(key => (
            <NumberField key={key} {...getFieldProps(key)} />
          ))}
        </FieldGrid>
        <DerivedFigures
          section={section}
          analysis={analysis}
          currencySymbol={currencySymbol}
        />
      </>
    );
  }

  return (
    <>
      <SectionCard
        title="Property"
        accessory={
          <TextButton
            label="Use comps"
            onPress={onUseComps}
            style={styles.titleButton}
          />
        }>
        <TextField
          label="Deal name"
          value={form.name}
          onChangeText={setName}
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
          error={describeLengthError(evaluation.isNameTooLong, MAX_NAME_LENGTH)}
        />
        {renderFields('Property')}
      </SectionCard>
      <SectionCard title="Income">
        <BasisSelector group="incomeBasis" form={form} onChange={setForm} />
        {renderFields('Income')}
        <TextButton
          label={`${form.showsRenovation ? 'Remove' : 'Add'} renovation premium`}
          icon={form.showsRenovation ? 'remove' : 'add'}
          onPress={() => setForm(toggleRenovation)}
          style={styles.footerButton}
        />
      </SectionCard>
      {showsLowerCards && (
        <>
          <SectionCard title="Expenses">
            <BasisSelector
              group="expenseBasis"
              form={form}
              onChange={setForm}
            />
            {renderFields('Expenses')}
          </SectionCard>
          <SectionCard title="Debt">{renderFields('Debt')}</SectionCard>
          <SectionCard title="Exit">{renderFields('Exit')}</SectionCard>
          <SectionCard>
            <TextField
              label="Notes"
              value={form.notes}
              onChangeText={setNotes}
              placeholder="Roofs, the seller's story, the offer deadline"
              multiline
              hint="Never shown in the PDF"
              error={describeLengthError(
                evaluation.areNotesTooLong,
                MAX_NOTES_LENGTH,
              )}
            />
          </SectionCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleButton: {alignSelf: 'center', marginVertical: -spacingScale.md},
  footerButton: {marginVertical: -spacingScale.sm},
});

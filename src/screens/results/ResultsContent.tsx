import {memo, useDeferredValue, useMemo, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {NoticeCard} from '../../components/NoticeCard';
import {SectionCard} from '../../components/SectionCard';
import {usePageContentStyle} from '../../components/usePageContentStyle';
import {listKeyRatioKeys, type MetricKey} from '../../constants/metrics';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealContent} from '../../domain/deal';
import {
  analyzeDeal,
  type DealAnalysis,
} from '../../domain/underwriting/dealAnalysis';
import type {EditorRequest} from '../../types/navigation';
import {buildWarningMessages} from '../../utils/warningMessages';
import {CashFlowCards} from './CashFlowCards';
import {EstimatesNotice} from './EstimatesNotice';
import {ExplainedMetrics} from './ExplainedMetrics';
import {MetricExplanationSheet} from './MetricExplanationSheet';
import {OfferGuideCard} from './OfferGuideCard';
import {ReturnsBlock} from './ReturnsBlock';

type ResultsContentProps = {
  content: DealContent;
  onEdit: (request: EditorRequest) => void;
};

const MemoizedCashFlowCards = memo(CashFlowCards);

/** The scrolling body of Results, for a saved or an unsaved deal. */
export function ResultsContent({content, onEdit}: ResultsContentProps) {
  const {inputs, notes, estimatedInputs = []} = content;
  const {currencySymbol, targets} = useSettings();
  const pageStyle = usePageContentStyle(true);
  const [explainedKey, setExplainedKey] = useState<MetricKey | null>(null);
  const analysis = useMemo(
    () => analyzeDeal(inputs, targets),
    [inputs, targets],
  );
  const warnings = buildWarningMessages(analysis, currencySymbol).map(
    ({title, sentence}) => ({title, message: sentence}),
  );
  // Neither the first frame nor the one after a save waits for the lower cards.
  const deferredAnalysis = useDeferredValue<DealAnalysis | null>(
    analysis,
    null,
  );

  return (
    <>
      <ScrollView>
        <ReturnsBlock analysis={analysis} onExplain={setExplainedKey} />
        <View style={pageStyle}>
          {warnings.length > 0 && <NoticeCard notices={warnings} />}
          {estimatedInputs.length > 0 && (
            <EstimatesNotice
              inputs={inputs}
              estimatedKeys={estimatedInputs}
              onEdit={onEdit}
            />
          )}
          <OfferGuideCard
            analysis={analysis}
            isExitCapEstimated={estimatedInputs.includes('exitCapPct')}
            onEdit={onEdit}
          />
          <SectionCard
            title="Key ratios"
            accessory={
              <AppText variant="caption" color="secondaryText">
                Tap one to explain it
              </AppText>
            }>
            <ExplainedMetrics
              metricKeys={listKeyRatioKeys(inputs)}
              analysis={analysis}
              onExplain={setExplainedKey}
            />
          </SectionCard>
          {notes !== undefined && (
            <SectionCard title="Notes">
              <AppText selectable>{notes}</AppText>
            </SectionCard>
          )}
          {deferredAnalysis && (
            <MemoizedCashFlowCards analysis={deferredAnalysis} />
          )}
        </View>
      </ScrollView>
      {explainedKey !== null && (
        <MetricExplanationSheet
          metricKey={explainedKey}
          analysis={analysis}
          onClose={() => setExplainedKey(null)}
        />
      )}
    </>
  );
}

import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {
  DealContent,
  DealInputs,
  EstimableInputKey,
  InputKey,
} from '../domain/deal';

/** The gate that opened the Paywall. */
export type PaywallReason =
  | 'addDeal'
  | 'saveDeal'
  | 'skippedDeals'
  | 'yearSelector'
  | 'waterfall'
  | 'sensitivity'
  | 'compare'
  | 'comps'
  | 'pdf'
  | 'settings';

/** What another screen asks of the editor that it opens or returns to. */
export type EditorRequest =
  | {
      type: 'startFromComps';
      assumptions: Partial<DealInputs>;
      /** The assumptions that average at least one estimate. */
      estimatedKeys: EstimableInputKey[];
    }
  | {type: 'setInputs'; inputs: Partial<DealInputs>}
  | {type: 'focusInput'; key: InputKey};

export type LegalPage = 'privacy' | 'terms';

export type TabRouteParams = {
  Deals: undefined;
  Compare: undefined;
  Settings: undefined;
};

export type RootRouteParams = {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  DealEditor: {
    /** The saved deal to edit. */
    dealId?: string;
    /** The stored draft to resume. */
    draftId?: string;
    /** Makes "View results" the main action. */
    isCalculateOnly?: boolean;
    request?: EditorRequest;
  };
  Results: {dealId: string};
  /** Always directly above the editor that holds `content`. */
  UnsavedResults: {dealId: string | null; content: DealContent};
  CompPicker: {hasUnsavedInput: boolean};
  Import: undefined;
  Paywall: {reason: PaywallReason};
  DefaultAssumptions: undefined;
  Targets: undefined;
  CurrencySymbol: undefined;
  Method: undefined;
  Legal: {page: LegalPage};
};

export type RootNavigation = NativeStackNavigationProp<RootRouteParams>;

export type RootScreenProps<RouteName extends keyof RootRouteParams> =
  NativeStackScreenProps<RootRouteParams, RouteName>;

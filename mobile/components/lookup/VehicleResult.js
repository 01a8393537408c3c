import { usePlateLookup } from '../../hooks/usePlateLookup';
import Screen from '../Screen';
import ResultActions from './ResultActions';
import ResultBody from './ResultBody';
import Verdict from './Verdict';

const WAITING = { verdict: 'checking', issue: 'wait', cautions: [] };

export default function VehicleResult({ plate, state }) {
  const { result, context, askAgain } = usePlateLookup({ plate, state });
  return (
    <Screen
      saysWhenOffline={!result?.server}
      onRefresh={askAgain}
      action={{ icon: 'refresh', label: 'Check again', onPress: askAgain }}
      footer={<ResultActions plate={plate} state={state} judgement={result?.judgement ?? WAITING} />}
    >
      {result ? (
        <ResultBody result={result} context={context} onRetry={askAgain} />
      ) : (
        <Verdict judgement={WAITING} context={context} />
      )}
    </Screen>
  );
}

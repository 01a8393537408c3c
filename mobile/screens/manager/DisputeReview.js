import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import DecisionDialog from '../../components/disputes/DecisionDialog';
import { DECISIONS } from '../../components/disputes/decisions';
import DriverSide from '../../components/disputes/DriverSide';
import OfficerSide from '../../components/disputes/OfficerSide';
import Outcome from '../../components/disputes/Outcome';
import PartnerEvidence from '../../components/office/violations/PartnerEvidence';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import { useDisputeQuery } from '../../store/disputes';
import { space } from '../../theme';

const MAIL_CHECK_MS = 2_000;

export default function DisputeReview({ route }) {
  const isWide = useIsWide();
  const [decision, setDecision] = useState(null);
  const query = useDisputeQuery(route.params.id);
  const { currentData: dispute, refetch } = query;
  const isMailing = dispute?.mail?.status === 'queued';

  useEffect(() => {
    if (!isMailing) return undefined;
    const timer = setInterval(refetch, MAIL_CHECK_MS);
    return () => clearInterval(timer);
  }, [isMailing, refetch]);

  // Both look alike, so that the screen nudges the reviewer neither way.
  const actions = dispute?.status === 'open' && (
    <View style={[styles.actions, isWide && styles.row]}>
      {Object.entries(DECISIONS).map(([name, { action, icon }]) => (
        <Button
          key={name}
          title={action}
          icon={icon}
          variant="secondary"
          style={isWide && styles.half}
          onPress={() => setDecision(name)}
        />
      ))}
    </View>
  );

  return (
    <Screen wide title={dispute && `Dispute of ${dispute.violation.number}`} footer={actions} onRefresh={refetch}>
      <QueryState query={query}>
        {({ status, violation }) => (
          <>
            {status === 'open' ? null : <Outcome dispute={dispute} />}
            <View style={[styles.sides, isWide && styles.row]}>
              <View style={isWide && styles.half}>
                <DriverSide dispute={dispute} />
              </View>
              <View style={[styles.sides, isWide && styles.half]}>
                <OfficerSide violation={violation} />
                <PartnerEvidence violation={violation} />
              </View>
            </View>
          </>
        )}
      </QueryState>
      {decision ? <DecisionDialog dispute={dispute} decision={decision} onClose={() => setDecision(null)} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sides: { gap: space.lg },
  actions: { gap: space.sm },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});

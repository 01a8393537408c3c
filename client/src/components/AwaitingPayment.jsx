import { useEffect, useState } from 'react';
import Button from './Button.jsx';
import Notice from './Notice.jsx';
import Page from './Page.jsx';
import Spinner from './Spinner.jsx';

const QUICK_CHECKS = 15;
const QUICK_MS = 2_000;
const SLOW_MS = 15_000;

export default function AwaitingPayment({ onCheck }) {
  const [checks, setChecks] = useState(0);
  const isSlow = checks >= QUICK_CHECKS;

  useEffect(() => {
    function check() {
      onCheck();
      setChecks(checks + 1);
    }
    const timer = setTimeout(check, isSlow ? SLOW_MS : QUICK_MS);
    return () => clearTimeout(timer);
  }, [checks, isSlow, onCheck]);

  return (
    <Page title="Confirming your payment">
      {isSlow ? (
        <Notice tone="waiting" role="status" title="No confirmation yet">
          If you finished the checkout, don't pay again. This page keeps checking, and we email your receipt as soon as
          the payment is confirmed.
        </Notice>
      ) : (
        <Spinner label="Waiting for the card processor. This usually takes a few seconds." />
      )}
      <Button look="quiet" to="../ticket">
        Back to the ticket
      </Button>
    </Page>
  );
}

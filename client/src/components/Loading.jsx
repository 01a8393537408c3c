import Button from './Button.jsx';
import Notice from './Notice.jsx';
import Page from './Page.jsx';
import Spinner from './Spinner.jsx';

export default function Loading({ error, onRetry }) {
  if (!error) return <Spinner label="Loading…" />;
  const isMissing = error.status === 404;
  return (
    <Page title={isMissing ? 'Page not found' : "This page didn't load"}>
      <Notice tone="error">
        {isMissing ? 'Check the address against the one printed on your ticket.' : error.message}
      </Notice>
      {!isMissing && <Button onClick={onRetry}>Try again</Button>}
    </Page>
  );
}

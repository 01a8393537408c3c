import { findRequest } from '@lotwarden/rules/schemas/portal.js';
import { useState } from 'react';
import { useLocation, useNavigate, useOutletContext, useSearchParams } from 'react-router';
import Button from '../components/Button.jsx';
import Field from '../components/Field.jsx';
import Notice from '../components/Notice.jsx';
import Page from '../components/Page.jsx';
import { useSubmit } from '../hooks/useSubmit.js';
import { apiAddress, request } from '../utils/api.js';
import { accessKey, remember } from '../utils/tabStorage.js';

const AS_PRINTED = { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: 'off', spellCheck: false };
const REFUSALS = {
  404: { title: 'Not found' },
  410: { tone: 'good', title: 'Ticket withdrawn' },
};

export default function FindPage() {
  const { slug } = useOutletContext();
  const [query] = useSearchParams();
  const returnTo = useLocation().state?.returnTo;
  const navigate = useNavigate();
  const [values, setValues] = useState({ number: query.get('number') ?? '', plate: '' });

  async function send(body) {
    const { access_token: token, violation } = await request(apiAddress(slug, '/find'), { body });
    remember(accessKey(slug), { token, number: violation.number });
    navigate(returnTo && violation.number === query.get('number') ? returnTo : 'ticket');
  }
  const { field, onSubmit, isSending, failure } = useSubmit({ schema: findRequest, values, setValues, send });

  const lead = returnTo
    ? 'To keep your ticket private, enter its details to carry on.'
    : 'See the details and photos, then pay or dispute it. You need no account.';
  return (
    <Page title="Find your parking ticket" lead={lead}>
      <form className="stack" noValidate onSubmit={onSubmit}>
        <Field label="Ticket number" hint="It starts with V- or T-." {...AS_PRINTED} {...field('number')} />
        <Field
          label="License plate"
          hint="No plate? Enter the code printed in its place on the ticket."
          {...AS_PRINTED}
          {...field('plate')}
        />
        {failure && (
          <Notice tone="error" role="alert" {...REFUSALS[failure.status]}>
            {failure.message}
          </Notice>
        )}
        <Button type="submit" isBusy={isSending}>
          {isSending ? 'Looking…' : 'Find my ticket'}
        </Button>
      </form>
    </Page>
  );
}

import { Outlet, useParams } from 'react-router';
import { useResource } from '../hooks/useResource.js';
import { apiAddress } from '../utils/api.js';
import { brandColors } from '../utils/brandColors.js';
import Loading from './Loading.jsx';
import './OperatorFrame.css';

/** The operator's name, logo and colour around every page. */
export default function OperatorFrame() {
  const { slug } = useParams();
  const { data: operator, error, reload } = useResource(apiAddress(slug));

  return (
    <div className="frame" style={operator && brandColors(operator.brand_color)}>
      <header className="frame-header">
        {operator?.logo_url && <img className="frame-logo" src={operator.logo_url} alt="" />}
        <p className="frame-name">{operator?.name}</p>
      </header>
      <main className="frame-card">
        {operator ? <Outlet context={{ slug, operator }} /> : <Loading error={error} onRetry={reload} />}
      </main>
    </div>
  );
}

import { BrowserRouter, Navigate, Route, Routes } from 'react-router';
import OperatorFrame from './components/OperatorFrame.jsx';
import TicketLoader from './components/TicketLoader.jsx';
import DisputePage from './pages/DisputePage.jsx';
import FindPage from './pages/FindPage.jsx';
import PayPage from './pages/PayPage.jsx';
import ReceiptPage from './pages/ReceiptPage.jsx';
import TicketPage from './pages/TicketPage.jsx';

export default function App() {
  return (
    <BrowserRouter>
      <Routes>
        <Route path="/p/:slug" element={<OperatorFrame />}>
          <Route index element={<FindPage />} />
          <Route element={<TicketLoader />}>
            <Route path="ticket" element={<TicketPage />} />
            <Route path="pay" element={<PayPage />} />
            <Route path="receipt" element={<ReceiptPage />} />
            <Route path="dispute" element={<DisputePage />} />
          </Route>
          <Route path="*" element={<Navigate to=".." replace />} />
        </Route>
      </Routes>
    </BrowserRouter>
  );
}

import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useLater } from '../areas/useLater';
import { entryLink, resetAddress } from '../device/address';
import { useAppFonts } from '../hooks/useAppFonts';
import AcceptInvite from '../screens/account/AcceptInvite';
import CannotOpen from '../screens/account/CannotOpen';
import SetUp from '../screens/account/SetUp';
import SignIn from '../screens/account/SignIn';
import { storeReady } from '../store';
import { selectIsRestored, selectUser } from '../store/session';
import SignedIn from './SignedIn';

export default function Root() {
  const fontsReady = useAppFonts();
  const restored = useSelector(selectIsRestored);
  const user = useSelector(selectUser);
  const [link, setLink] = useState(entryLink);
  const [unreadable, setUnreadable] = useState(false);

  // The rest of the app is fetched now, since there may be no signal when it is first needed.
  useLater();

  useEffect(() => {
    storeReady().catch(() => setUnreadable(true));
  }, []);

  function leaveLink() {
    resetAddress();
    setLink(null);
  }

  if (unreadable && !restored) return <CannotOpen />;
  if (!restored || !fontsReady) return null;
  if (link?.kind === 'setup') return <SetUp token={link.token} onDone={leaveLink} />;
  if (link?.kind === 'invite') return <AcceptInvite token={link.token} onDone={leaveLink} />;
  return user ? <SignedIn key={user.id} role={user.role} /> : <SignIn />;
}

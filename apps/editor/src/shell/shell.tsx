import './shell.css';
import { Button } from '@mantine/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { NavLink, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { useOverview } from '../server/queries';
import { signOut, useSignedIn } from '../server/session';
import { SignIn } from './sign-in';
import sprout from './sprout.svg';

function Desk(): ReactElement {
  const reports = useOverview().data?.reports ?? 0;
  const main = useRef<HTMLElement>(null);
  const { pathname } = useLocation();
  // A keyboard or a screen reader starts each screen at its top, as after loading a page.
  useEffect(() => main.current?.focus({ preventScroll: true }), [pathname]);
  return (
    <>
      <header className="masthead">
        <div>
          <div className="wordmark">
            <img src={sprout} alt="" width={24} height={24} />
            Back office
          </div>
          <nav className="tabs" aria-label="Sections">
            <NavLink to="/calendar">Calendar</NavLink>
            <NavLink to="/paths">Paths</NavLink>
            <NavLink to="/library">Library</NavLink>
            <NavLink to="/spreadsheets">Spreadsheets</NavLink>
            <NavLink to="/reports">Reports{reports > 0 && <span className="label">{reports}</span>}</NavLink>
          </nav>
          <Button variant="subtle" size="sm" onClick={() => void signOut()}>
            Sign out
          </Button>
        </div>
      </header>
      <main className="desk" ref={main} tabIndex={-1}>
        <Outlet />
      </main>
      <ScrollRestoration />
    </>
  );
}

export function Shell(): ReactElement {
  const signedIn = useSignedIn();
  const [hasEntered, setHasEntered] = useState(signedIn);
  if (signedIn && !hasEntered) setHasEntered(true);
  // When a session ends, the desk is only hidden, so that unsaved writing is there after signing in again.
  return (
    <>
      {!signedIn && <SignIn />}
      <div hidden={!signedIn}>{hasEntered && <Desk />}</div>
    </>
  );
}

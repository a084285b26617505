import type { Account } from '@care/domain/account/account';
import type { Child } from '@care/domain/children/child';
import type { Invitation } from '@care/domain/memberships/invitation';
import { createContext } from 'react';

import type { Session } from './session.ts';
import { saveSetting } from './use-setting.ts';
import type { Database } from '../database/database.ts';
import { getSetting, type Setting } from '../database/settings.ts';
import { useRequiredContext } from '../services/use-required-context.ts';
import { accountSetting, invitationsSetting, listChildren } from '../sync/manifest.ts';

const selectedChildIdSetting: Setting<string | null> = {
  key: 'selectedChildId',
  defaultValue: null,
};

/** The device's copy of the last sync manifest. */
export interface AccountState {
  account: Account;
  children: Child[];
  invitations: Invitation[];
  selectedChildId: string | null;
}

export const AccountContext = createContext<AccountState | null>(null);
export const SelectedChildContext = createContext<Child | null>(null);

/** Returns null until the first sync. */
export function loadAccountState(database: Database): Promise<AccountState | null> {
  return database.transaction().execute(async (transaction) => {
    const account = await getSetting(transaction, accountSetting);
    const children = await listChildren(transaction);
    const invitations = await getSetting(transaction, invitationsSetting);
    const storedChildId = await getSetting(transaction, selectedChildIdSetting);
    const selectedChild = children.find(({ id }) => id === storedChildId) ?? children[0];
    return (
      account && { account, children, invitations, selectedChildId: selectedChild?.id ?? null }
    );
  });
}

export function selectChild(session: Session, childId: string): Promise<void> {
  return saveSetting(session, selectedChildIdSetting, childId);
}

export function useAccountState(): AccountState {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** The child that the current screen shows. Only routes in the (child) group have one. */
export function useSelectedChild(): Child {
  return useRequiredContext(SelectedChildContext, 'SelectedChildContext');
}

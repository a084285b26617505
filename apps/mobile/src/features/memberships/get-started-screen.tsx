import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { InvitationList } from './invitation-list.tsx';
import { InvitationsNotice } from './membership-notices.tsx';
import {
  ACCESS_REMOVED_TITLE,
  describeRemovedChildren,
  useDismissAction,
  useRemovedChildren,
  type RemovedChild,
} from './removed-children.ts';
import { useAccountState } from '../../session/account-context.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { ChildSetupScreen } from '../children/child-setup-screen.tsx';
import { SettingsButton } from '../settings/settings-button.tsx';
import { UnsavedWritesNotice } from '../sync-status/sync-notices.tsx';

function AccessRemovedScreen({
  removedChildren,
}: {
  removedChildren: RemovedChild[];
}): ReactElement {
  const dismissAction = useDismissAction(removedChildren);

  return (
    <Screen
      navigation="none"
      footer={<Button variant="filled" label="Continue" onPress={dismissAction.run} />}
    >
      <ScrollContent>
        <UnsavedWritesNotice />
        <EmptyState
          icon="lock-outline"
          title={ACCESS_REMOVED_TITLE}
          message={describeRemovedChildren(removedChildren)}
        />
      </ScrollContent>
    </Screen>
  );
}

/** Shows the user's invitations, if there are any, in front of Child setup. */
function FirstRunScreen(): ReactElement {
  const { invitations } = useAccountState();
  const [hasChosenChildSetup, setHasChosenChildSetup] = useState(false);
  const showsInvitations = invitations.length > 0 && !hasChosenChildSetup;

  return (
    <>
      {showsInvitations && (
        <Screen title="You're invited" navigation="none" headerActions={<SettingsButton />}>
          <InvitationList
            footer={
              <Column isPadded>
                <Button
                  variant="text"
                  label="Add my own child instead"
                  onPress={() => setHasChosenChildSetup(true)}
                />
              </Column>
            }
          />
        </Screen>
      )}
      {/* Child setup stays mounted, so that an arriving invitation does not discard what was typed. */}
      <View style={{ flex: 1, display: showsInvitations ? 'none' : 'flex' }}>
        <ChildSetupScreen
          isFirstRun
          notices={
            <>
              <UnsavedWritesNotice />
              <InvitationsNotice onView={() => setHasChosenChildSetup(false)} />
            </>
          }
        />
      </View>
    </>
  );
}

/** The first screen of a user who has access to no child. */
export function GetStartedScreen(): ReactElement {
  const { children } = useAccountState();
  const removedChildrenQuery = useRemovedChildren();
  if (children.length > 0) return <Redirect href="/" />;

  return (
    <QueryContent query={removedChildrenQuery}>
      {(removedChildren) =>
        removedChildren.length > 0 ? (
          <AccessRemovedScreen removedChildren={removedChildren} />
        ) : (
          <FirstRunScreen />
        )
      }
    </QueryContent>
  );
}

import type { Device } from '@care/domain/account/account';
import { endpoints } from '@care/domain/api/endpoints';
import { formatInstant } from '@care/domain/time/format';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ignoreErrorCodes } from '../../api/request-error.ts';
import { useSession } from '../../session/session-context.ts';
import { useNow } from '../../session/use-now.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { LeadingIcon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { List } from '../../ui/list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';

function getDeviceName({ name }: Device): string {
  return name ?? 'Unknown device';
}

function DeviceCard({
  device,
  onSignOut,
}: {
  device: Device;
  onSignOut: () => void;
}): ReactElement {
  const timeZone = useSession().services.getDeviceTimeZone();
  const now = useNow();

  return (
    <Card>
      <Row gap="medium">
        <LeadingIcon name="cellphone" />
        <Column gap="tiny" isFlexible>
          <Row isWrapping>
            <Text variant="title">{getDeviceName(device)}</Text>
            {device.isCurrent && <Badge tone="positive" label="This phone" />}
          </Row>
          <Text variant="secondary">
            Signed in: {formatInstant(device.createdAt, timeZone, now)}
          </Text>
          {!device.isCurrent && (
            <Text variant="secondary">
              Last active: {formatInstant(device.refreshedAt, timeZone, now)}
            </Text>
          )}
        </Column>
      </Row>
      {!device.isCurrent && (
        <Button
          label="Sign out"
          accessibilityLabel={`Sign out ${getDeviceName(device)}`}
          onPress={onSignOut}
        />
      )}
    </Card>
  );
}

export function DevicesScreen(): ReactElement {
  const { api } = useSession();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);
  const devicesQuery = useQuery({
    queryKey: ['devices'],
    queryFn: () => api.sendRequest(endpoints.listDevices, {}),
  });

  async function signOutDevice(deviceId: string): Promise<void> {
    // FORBIDDEN means that the device has signed out since the list was loaded.
    await api
      .sendRequest(endpoints.signOutDevice, { params: { deviceId } })
      .catch(ignoreErrorCodes('FORBIDDEN'));
    await devicesQuery.refetch();
    setSelectedDevice(null);
  }

  return (
    <Screen title="Signed-in devices">
      <QueryContent query={devicesQuery}>
        {({ devices }) => (
          <List
            data={devices}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={<Text>Sign out any device that you lost or don’t recognize.</Text>}
            renderItem={({ item }) => (
              <DeviceCard device={item} onSignOut={() => setSelectedDevice(item)} />
            )}
          />
        )}
      </QueryContent>
      {selectedDevice && (
        <ConfirmSheet
          title={`Sign out ${getDeviceName(selectedDevice)}?`}
          message="It stops syncing now, and deletes its copy of the record when it next connects. Changes that it hasn't synced stay on it until you sign in there again."
          confirmLabel="Sign out device"
          isDestructive
          onConfirm={() => signOutDevice(selectedDevice.id)}
          onDismiss={() => setSelectedDevice(null)}
        />
      )}
    </Screen>
  );
}

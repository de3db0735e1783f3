import type {ReactNode} from 'react';
import {Screen, type ScreenProps} from '@components/screen/Screen';
import {formatClientName, useClient, type Client} from '@modules/clients';

interface ClientTabScreenProps extends Pick<ScreenProps, 'layout' | 'footer'> {
  clientId: string;
  children: (client: Client) => ReactNode;
}

/** The frame of each client tab: the client's identity above the tab's content. */
export function ClientTabScreen({
  clientId,
  children,
  ...screenProps
}: ClientTabScreenProps): ReactNode {
  const client = useClient(clientId);
  return client ? (
    <Screen title={formatClientName(client)} {...screenProps}>
      {children(client)}
    </Screen>
  ) : null;
}

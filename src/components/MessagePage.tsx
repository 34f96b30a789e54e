import type { FC, PropsWithChildren } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Narrow, RoundColumn } from './Round/RoundColumn';
import { Message } from './Typography';

export interface MessagePageProps {
  testID: string;
  message: string;
  messageTestID?: string;
}

/** A whole page for a sentence and the ways forward from it. A dialog would be out of the crown's reach. */
export const MessagePage: FC<PropsWithChildren<MessagePageProps>> = ({ testID, message, messageTestID, children }) => {
  useAnnouncement(message);
  return (
    <RoundColumn testID={testID} startsWith='wide' centred>
      <Message testID={messageTestID}>{message}</Message>
      <Narrow>{children}</Narrow>
    </RoundColumn>
  );
};

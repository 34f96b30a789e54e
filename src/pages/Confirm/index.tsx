import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow, Pill } from '../../components/Buttons';
import { MessagePage } from '../../components/MessagePage';
import { Settling } from '../../components/Settling';
import { discardEdit } from '../../flows/editing';
import { reportingFailure } from '../../flows/notices';
import { closePage } from '../../navigation';
import type { PageProps } from '../../navigation/routes';
import { device } from '../../services/DeviceService';
import { deleteNote } from '../../store/notes';

async function deleteAndLeave(id: string): Promise<void> {
  if (!await reportingFailure(deleteNote(id))) return;
  device.tick();
  // The editor can be open without the note's own page under it.
  closePage('Edit');
  closePage('Detail');
}

const actions = { delete: deleteAndLeave, discard: discardEdit };

function cancel(): void {
  closePage('Confirm');
}

export const Confirm: FC<PageProps<'Confirm'>> = ({ route: { params: { id, action } } }) => {
  const { t } = useTranslation();
  return (
    <MessagePage testID='confirm-screen' message={t(`Confirm.${action}.Question`)}>
      <ButtonRow>
        <Pill testID='cancel-button' label={t('App.Cancel')} onPress={cancel} />
        <Settling>
          <Pill testID='confirm-button' tone='danger' label={t(`Confirm.${action}.Answer`)} onPress={() => actions[action](id)} />
        </Settling>
      </ButtonRow>
    </MessagePage>
  );
};

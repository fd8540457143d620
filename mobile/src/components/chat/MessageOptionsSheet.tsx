import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { REPORT_CONFIRMATION, ReportSheet } from '@/components/safety/ReportSheet';
import {
  ListGroup,
  ListRow,
  Notice,
  Sheet,
  showToast,
  type SheetControlProps,
} from '@/components/ui';
import type { ChatRow } from './chat-rows';

interface MessageOptionsSheetProps extends SheetControlProps {
  row: ChatRow;
}

export function MessageOptionsSheet({
  row,
  isOpen,
  onClose,
}: MessageOptionsSheetProps): ReactElement {
  const { id, body } = row.content;
  const [isReporting, setIsReporting] = useState(false);
  const [hasReported, setHasReported] = useState(false);

  async function copyText(): Promise<void> {
    await setStringAsync(body);
    onClose();
    showToast('Copied');
  }

  return (
    <Sheet title="Message options" isOpen={isOpen} onClose={onClose}>
      {hasReported && <Notice tone="good" message={REPORT_CONFIRMATION} />}
      <ListGroup>
        {body ? <ListRow icon="copy" tone="neutral" label="Copy text" onPress={copyText} /> : null}
        {!row.status && (
          <ListRow
            icon="flag"
            tone="caution"
            label="Report message"
            onPress={() => setIsReporting(true)}
          />
        )}
      </ListGroup>
      <ReportSheet
        targetType="message"
        targetId={id}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
        onReported={() => setHasReported(true)}
      />
    </Sheet>
  );
}

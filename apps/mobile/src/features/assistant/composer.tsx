import { MAXIMUM_MESSAGE_LENGTH } from '@care/domain/assistant/chat-message';
import { detectEmergency } from '@care/domain/emergency/detect-emergency';
import { formatCount } from '@care/domain/text/format-count';
import type { ReactElement } from 'react';

import { useDictation } from './use-dictation.tsx';
import { IconButton } from '../../ui/button.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { MessageInput } from '../../ui/message-input.tsx';

interface Props {
  text: string;
  isOnline: boolean;
  isSending: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

/** Stays enabled when the quota is used up, because the emergency reply needs none. */
export function Composer({ text, isOnline, isSending, onChangeText, onSend }: Props): ReactElement {
  const dictation = useDictation(text, onChangeText);
  const isEnabled = isOnline && !isSending;
  // A `maxLength` would silently cut pasted text.
  const excessLength = text.length - MAXIMUM_MESSAGE_LENGTH;
  const isValid = text.trim() !== '' && excessLength <= 0;
  // An emergency that was typed before the connection dropped still gets its reply.
  const canSend = isValid && !dictation.isListening && (isOnline || detectEmergency(text) !== null);

  return (
    <FieldFrame
      errorMessage={
        excessLength > 0 ? `Too long by ${formatCount(excessLength, 'character')}` : undefined
      }
    >
      <MessageInput
        label="Message"
        placeholder={dictation.isListening ? 'Listening…' : 'Tell or ask'}
        value={text}
        isEditable={isEnabled && !dictation.isListening}
        canSend={canSend}
        onChangeText={onChangeText}
        onSend={onSend}
      >
        {dictation.isListening ? (
          <IconButton icon="stop-circle" label="Stop dictation" onPress={dictation.stopDictation} />
        ) : (
          <IconButton
            icon="microphone-outline"
            label="Dictate"
            isDisabled={!isEnabled}
            onPress={dictation.startDictation}
          />
        )}
      </MessageInput>
      {dictation.permissionSheet}
    </FieldFrame>
  );
}

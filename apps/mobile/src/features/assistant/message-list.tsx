import type { ChatMessage } from '@care/domain/assistant/chat-message';
import { formatInstant } from '@care/domain/time/format';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { AssistantMessage } from './assistant-message.tsx';
import { useSelectedChild } from '../../session/account-context.ts';
import { useNow } from '../../session/use-now.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { CORNER_RADIUS, spacing, useAppTheme } from '../../ui/theme.ts';

function UserMessage({ text, createdAt }: { text: string; createdAt?: string }): ReactElement {
  const { timeZone } = useSelectedChild();
  const now = useNow();
  const { colors } = useAppTheme();

  return (
    <View style={styles.userMessage}>
      <Text variant="secondary">{formatInstant(createdAt ?? now, timeZone, now)}</Text>
      <View style={[styles.bubble, { backgroundColor: colors.primaryContainer }]}>
        <Text color={colors.onPrimaryContainer} selectable>
          {text}
        </Text>
      </View>
    </View>
  );
}

function PendingExchange({ text }: { text: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <UserMessage text={text} />
      <Row>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="secondary">Working on it…</Text>
      </Row>
    </>
  );
}

interface Props {
  /** Oldest first. */
  messages: ChatMessage[];
  /** The message that is being sent. */
  pendingText?: string;
  /** Follows the messages after a failed send. */
  failure: ReactElement | null;
  onLoadEarlier?: () => void;
}

export function MessageList({
  messages,
  pendingText,
  failure,
  onLoadEarlier,
}: Props): ReactElement {
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const lastMessage = messages.at(-1);
  const [initialMessageId] = useState(lastMessage?.id);
  const hasFailed = failure !== null;

  // Scrolls to the start of the reply, not its end: an emergency's call buttons come first.
  const scrollToReply = useEffectEvent(() => {
    if (!lastMessage || lastMessage.id === initialMessageId) return;
    void listRef.current?.scrollToIndex({ index: messages.length - 1 });
    AccessibilityInfo.announceForAccessibility(lastMessage.content);
  });
  useEffect(() => scrollToReply(), [lastMessage?.id]);
  useEffect(() => {
    if (pendingText || hasFailed) listRef.current?.scrollToEnd({ animated: false });
  }, [pendingText, hasFailed]);

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={({ id }) => id}
      getItemType={({ role }) => role}
      renderItem={({ item }) =>
        item.role === 'user' ? (
          <UserMessage text={item.content} createdAt={item.createdAt} />
        ) : (
          // The key keeps a recycled row from showing another message's open sheet.
          <AssistantMessage key={item.id} message={item} />
        )
      }
      ListHeaderComponent={
        onLoadEarlier && (
          <Button variant="text" label="Show earlier messages" onPress={onLoadEarlier} />
        )
      }
      ListFooterComponent={pendingText ? <PendingExchange text={pendingText} /> : failure}
      maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.medium, paddingBottom: spacing.small },
  userMessage: {
    alignItems: 'flex-end',
    gap: spacing.tiny,
    paddingVertical: spacing.medium,
    paddingLeft: spacing.huge,
  },
  bubble: {
    maxWidth: '100%',
    borderRadius: CORNER_RADIUS,
    borderBottomRightRadius: spacing.tiny,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
});

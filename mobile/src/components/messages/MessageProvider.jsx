import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MessageActionsContext, MessageStateContext } from './contexts.js';
import { getMessageDurationMs } from './messageDuration.js';

const MAX_VISIBLE_COUNT = 3;

function MessageTimer({ message, onExpire }) {
  useEffect(() => {
    const durationMs = getMessageDurationMs(message);
    if (durationMs === null) return undefined;
    const timer = setTimeout(() => onExpire(message.id), durationMs);
    return () => clearTimeout(timer);
  }, [message, onExpire]);
  return null;
}

/**
 * Holds the messages. The MessageHost that mounted last shows them, which is the one in the topmost
 * sheet or else in the focused screen. A message's time runs only while it is visible.
 */
export function MessageProvider({ children }) {
  const [messages, setMessages] = useState([]);
  const [hostIds, setHostIds] = useState([]);

  const actions = useMemo(
    () => ({
      addMessage(content) {
        const message = { ...content, id: nanoid() };
        // A repeated text replaces the earlier message, unless that one offers its own action.
        setMessages((current) => [
          ...current.filter(({ text, action }) => action || text !== message.text),
          message,
        ]);
        AccessibilityInfo.announceForAccessibility(message.text);
      },
      removeMessage(messageId) {
        setMessages((current) => current.filter(({ id }) => id !== messageId));
      },
      registerHost(hostId) {
        setHostIds((current) => [...current, hostId]);
        return () => setHostIds((current) => current.filter((id) => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({ visibleMessages: messages.slice(-MAX_VISIBLE_COUNT), activeHostId: hostIds.at(-1) }),
    [messages, hostIds],
  );

  return (
    <MessageActionsContext value={actions}>
      <MessageStateContext value={state}>{children}</MessageStateContext>
      {state.visibleMessages.map((message) => (
        <MessageTimer key={message.id} message={message} onExpire={actions.removeMessage} />
      ))}
    </MessageActionsContext>
  );
}

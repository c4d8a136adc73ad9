import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useMessages } from '../../components/useMessages.js';
import { markOutcomeAnnounced, selectUnannouncedOutcome } from '../../store/recorderSlice.js';

/** Tells the user, once, about a recording that ended without a tap on Stop. */
export function useOutcomeMessage() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showError, showInfo } = useMessages();
  const outcome = useSelector(selectUnannouncedOutcome);

  useEffect(() => {
    if (!outcome || outcome.reason === 'user') return;
    const showMessage = outcome.reason === 'recoveryFailed' ? showError : showInfo;
    showMessage(t(`recorder.outcomes.${outcome.reason}`));
    dispatch(markOutcomeAnnounced(outcome));
  }, [dispatch, outcome, showError, showInfo, t]);
}

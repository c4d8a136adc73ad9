import { useTranslation } from 'react-i18next';
import { useMessages } from '../../components/useMessages.js';
import { useUpdateRecordMutation } from '../../store/records.js';
import {
  useAcceptUpdateProposalMutation,
  useRevertUpdateProposalMutation,
} from '../../store/series.js';

/** Returns the two ways to resolve an update proposal. Either can be undone. */
export function useProposalActions(suggestionId) {
  const { t } = useTranslation();
  const { reportFailure, showUndo } = useMessages();
  const [acceptUpdateProposal, { isLoading: isAccepting }] = useAcceptUpdateProposalMutation();
  const [revertUpdateProposal] = useRevertUpdateProposalMutation();
  const [updateRecord] = useUpdateRecordMutation();

  const setState = (state) =>
    reportFailure(updateRecord({ entityName: 'suggestion', id: suggestionId, fields: { state } }));

  /** `dueDate` completes a move for which no date was spoken. */
  async function acceptProposal(dueDate) {
    const { data, error } = await reportFailure(acceptUpdateProposal({ suggestionId, dueDate }));
    if (error) return;
    showUndo(t('series.proposal.accepted'), () => reportFailure(revertUpdateProposal(data)));
  }

  async function dismissProposal() {
    const { error } = await setState('dismissed');
    if (!error) showUndo(t('series.proposal.dismissed'), () => setState('pending'));
  }

  return { acceptProposal, dismissProposal, isAccepting };
}

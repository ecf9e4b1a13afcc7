import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHILD_AVATAR_IDS } from '@/constants/artwork';
import { useGetChildren } from '@/hooks/apis/members/useGetChildren';

import { ChildForm } from './ChildForm';
import { MemberFallback } from './MemberFallback';

interface ChildEditorProps {
  /** Absent when adding a child. */
  memberId?: string;
  isLinkingWristband?: boolean;
}

export function ChildEditor({ memberId, isLinkingWristband }: ChildEditorProps): ReactElement {
  const { t } = useTranslation();
  const query = useGetChildren();
  const children = query.data ?? [];
  const child = children.find(({ id }) => id === memberId);
  const unusedAvatarId = CHILD_AVATAR_IDS.find((id) => children.every(({ avatarId }) => avatarId !== id));

  if (memberId && !child) {
    return <MemberFallback title={t('family.childForm.editTitle')} query={query} />;
  }
  return <ChildForm child={child} defaultAvatarId={unusedAvatarId} isLinkingWristband={isLinkingWristband} />;
}

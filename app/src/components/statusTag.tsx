import type { VisitStatus } from '@chartwren/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Check,
  CheckCheck,
  CircleAlert,
  CircleParking,
  LoaderCircle,
  Mic,
  PenLine,
} from './icons';
import { Tag, type TagProps } from './tag';

const LOOKS: Record<VisitStatus, Omit<TagProps, 'text'>> = {
  recording: { tone: 'bad', icon: Mic },
  parked: { tone: 'warn', icon: CircleParking },
  processing: { tone: 'info', icon: LoaderCircle },
  draft: { tone: 'link', icon: PenLine },
  final: { tone: 'inkSoft', icon: Check },
  synced: { tone: 'good', icon: CheckCheck },
  failed: { tone: 'bad', icon: CircleAlert },
};

export const StatusTag = memo(function StatusTag({
  status,
}: {
  status: VisitStatus;
}) {
  const { t } = useTranslation();
  return <Tag {...LOOKS[status]} text={t(`common.status.${status}`)} />;
});

import { RightOutlined } from '@ant-design/icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { Schemas } from '../../api/client';
import { TextPair } from '../../components/TextPair';
import {
  formatDate,
  formatTime,
  formatYen,
  getLocalizedText,
} from '../../utils/format';
import { getTargetPath } from '../orders/TargetLink';
import { WORK_KINDS } from './workKinds';
import styles from './WorkQueue.module.css';

export function WorkSectionCard({
  section,
}: {
  section: Schemas['WorkSection'];
}): ReactNode {
  const { t } = useTranslation();
  const { icon, listPath, opensList, showsTime } = WORK_KINDS[section.kind];
  const title = t(`workQueue.kinds.${section.kind}`);
  const hiddenCount = section.itemCount - section.items.length;
  return (
    <section aria-label={title} className={styles.section}>
      <Link to={listPath} className={styles.header}>
        <span aria-hidden className={styles.icon}>
          {icon}
        </span>
        <h2>{title}</h2>
        <strong>{section.itemCount}</strong>
        <RightOutlined aria-hidden />
      </Link>
      {section.items.map(({ targetId, paymentKind, ...item }) => (
        <Link
          key={item.id}
          to={
            targetId && !opensList
              ? getTargetPath({ targetId, paymentKind })
              : listPath
          }
          className={styles.item}
        >
          <TextPair primary={item.name} secondary={item.targetNumber} />
          <TextPair
            primary={
              item.modelName
                ? getLocalizedText(item.modelName)
                : formatYen(item.amountJpy ?? 0)
            }
            secondary={(showsTime ? formatTime : formatDate)(item.pendingAt)}
          />
        </Link>
      ))}
      {hiddenCount > 0 && (
        <Link to={listPath} className={styles.more}>
          {t('workQueue.more', { hiddenCount })}
        </Link>
      )}
    </section>
  );
}
